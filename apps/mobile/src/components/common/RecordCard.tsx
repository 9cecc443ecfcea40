import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { AmountStatusProps } from './AmountStatus'
import { AmountStatus } from './AmountStatus'
import type { QueryState } from './QueryContent'

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 60, marginTop: SPACING.xs, padding: 10, borderRadius: RADIUS.md, backgroundColor: colors.surface },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  labels: { flexGrow: 1, width: 88, gap: 2 },
}))

interface RecordSummary extends AmountStatusProps {
  title: string
  description: string
}

interface RecordCardProps<Data> {
  icon: LucideIcon
  /** Shown until the record has loaded, and when it cannot be. */
  fallbackTitle: string
  query: QueryState<Data>
  summarizeRecord: (data: Data) => RecordSummary
  onPress: () => void
}

/** The card of a payment link, order or booking inside a chat bubble. It follows its query, so its status is live. */
export function RecordCard<Data>({ icon, fallbackTitle, query, summarizeRecord, onPress }: RecordCardProps<Data>): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const summary = query.data === undefined ? undefined : summarizeRecord(query.data)
  const fallbackDescription = t(query.error || query.isPaused ? 'loadFailed' : 'loading')
  return (
    <Touchable style={styles.card} onPress={() => onPress()}>
      <Icon icon={icon} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text font="medium" numberOfLines={2}>{summary?.title ?? fallbackTitle}</Text>
          <Text size="secondary" color="textSecondary" numberOfLines={1}>{summary?.description ?? fallbackDescription}</Text>
        </View>
        {summary && <AmountStatus amount={summary.amount} status={summary.status} />}
      </View>
    </Touchable>
  )
}
