import type { UnansweredQuestion } from '@recado/contracts/knowledge'
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { Button } from '@/components/ui/Button'
import { Placeholder } from '@/components/ui/Placeholder'
import { Text } from '@/components/ui/Text'
import { useDateFormatter } from '@/lib/dates'
import { SPACING } from '@/theme/tokens'

import { KnowledgeRow } from './KnowledgeRow'

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  action: { alignSelf: 'flex-start' },
})

interface QuestionListProps {
  query: PagedQueryState<UnansweredQuestion>
  onAnswer: (question: UnansweredQuestion) => void
  onDismiss: (question: UnansweredQuestion) => void
}

export function QuestionList({ query, onAnswer, onDismiss }: QuestionListProps): ReactNode {
  const { t } = useTranslation('knowledge')
  const { formatDate } = useDateFormatter()
  const hasQuestions = Boolean(query.data?.pages[0]?.items.length)
  return (
    <PagedList
      query={query}
      ListHeaderComponent={hasQuestions ? <Text size="secondary" color="textSecondary" style={styles.introduction}>{t('questions.introduction')}</Text> : null}
      emptyState={<Placeholder icon={MessageCircleQuestionMark} title={t('questions.emptyTitle')} description={t('questions.emptyDescription')} />}
      renderItem={({ item }) => (
        <KnowledgeRow icon={MessageCircleQuestionMark} title={item.text} onDelete={() => onDismiss(item)}>
          <Text size="secondary" color="textSecondary">
            {`${t('questions.askedCount', { count: item.askedCount })} · ${formatDate(item.lastAskedAt, 'dayMonth')}`}
          </Text>
          <View style={styles.action}>
            <Button label={t('questions.answer')} variant="secondary" isCompact onPress={() => onAnswer(item)} />
          </View>
        </KnowledgeRow>
      )}
    />
  )
}
