import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui/Text'
import { useDateFormatter } from '@/lib/dates'
import { useNow } from '@/lib/use-now'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ label: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, textAlign: 'center' } })

export function DaySeparator({ time }: { time: string }): ReactNode {
  const { formatDay } = useDateFormatter()
  const now = useNow()
  return <Text role="heading" size="caption" color="textSecondary" style={styles.label}>{formatDay(time, now)}</Text>
}
