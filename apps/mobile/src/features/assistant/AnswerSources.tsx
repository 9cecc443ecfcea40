import type { Source } from '@recado/contracts/sources'
import BookOpen from 'lucide-react-native/icons/book-open'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { usePermission } from '@/lib/account-context'
import { SPACING } from '@/theme/tokens'

import { SourcesSheet } from './SourcesSheet'

const LINK_HIT_SLOP = 10

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 24 },
  label: { flexShrink: 1 },
})

interface AnswerSourcesProps {
  sources: Source[]
  /** Names the sources after their count. */
  hasTitles?: boolean
  onFixAnswer: () => void
}

/** The "2 sources" link in an assistant's bubble, with its sheet and "Fix this answer". */
export function AnswerSources({ sources, hasTitles, onFixAnswer }: AnswerSourcesProps): ReactNode {
  const { t } = useTranslation('assistant')
  const canFixAnswer = usePermission('assistant.manage')
  const [isOpen, setIsOpen] = useState(false)
  const countLabel = sources.length > 0 ? t('sources.count', { count: sources.length }) : t('sources.none')
  const titles = hasTitles ? new Set(sources.map(source => source.title)) : []

  function fixAnswer(): void {
    setIsOpen(false)
    onFixAnswer()
  }

  return (
    <>
      <Touchable hitSlop={LINK_HIT_SLOP} style={styles.link} onPress={() => setIsOpen(true)}>
        <Icon icon={BookOpen} size={14} color="textSecondary" />
        <Text size="secondary" color="textSecondary" numberOfLines={2} style={styles.label}>{[countLabel, ...titles].join(' · ')}</Text>
      </Touchable>
      <SourcesSheet sources={sources} isOpen={isOpen} onClose={() => setIsOpen(false)} onFixAnswer={canFixAnswer ? fixAnswer : undefined} />
    </>
  )
}
