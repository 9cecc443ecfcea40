import type { Statistics } from '@recado/contracts/crm'
import { resolveInstant } from '@recado/contracts/wall-clock'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useAccount } from '@/lib/account-context'
import { useDateFormatter } from '@/lib/dates'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { MetricName } from './metrics'
import { useMetricFormatter } from './use-metric-formatter'

const PLOT_HEIGHT = 88
const MIN_BAR_HEIGHT = 2
const MAX_LABELLED_DAY_COUNT = 7

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  ends: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.sm },
  plot: { flexDirection: 'row', marginTop: SPACING.xs },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  track: { width: '84%', height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 3, backgroundColor: colors.textPrimary },
  dimmedBar: { opacity: 0.2 },
}))

/** Highlights the highest day, or the one that was tapped. */
export function DailyChart({ days, metricName }: { days: Statistics['days'], metricName: MetricName }): ReactNode {
  const { t } = useTranslation('crm')
  const styles = useStyles()
  const { timezone } = useAccount().business
  const { formatDate } = useDateFormatter()
  const formatMetric = useMetricFormatter()
  const [selectedDate, setSelectedDate] = useState<string>()

  const bars = days.map(day => ({ date: day.date, startAt: resolveInstant(day.date, 0, timezone), value: Number(day[metricName]), valueText: formatMetric(day, metricName) }))
  const maxValue = Math.max(Number.MIN_VALUE, ...bars.map(bar => bar.value))
  const highestBar = bars.find(bar => bar.value === maxValue)
  const selectedBar = bars.find(bar => bar.date === selectedDate)
  const hasDayLabels = bars.length <= MAX_LABELLED_DAY_COUNT

  function describeBar(bar: typeof bars[number]): string {
    return `${formatDate(bar.startAt, 'dayMonth')} · ${bar.valueText}`
  }

  return (
    <View style={styles.card}>
      <View style={styles.ends}>
        <Text role="heading" size="secondary" color="textSecondary">{t(`charts.${metricName}`)}</Text>
        <Text size="caption" font="mono" color="textSecondary">
          {selectedBar ? describeBar(selectedBar) : highestBar && t('maximum', { value: highestBar.valueText })}
        </Text>
      </View>
      <View style={styles.plot}>
        {bars.map(bar => (
          <Touchable key={bar.date} aria-label={describeBar(bar)} style={styles.day} onPress={() => setSelectedDate(bar === selectedBar ? undefined : bar.date)}>
            <View style={styles.track}>
              <View style={[styles.bar, bar !== (selectedBar ?? highestBar) && styles.dimmedBar, { height: Math.max(MIN_BAR_HEIGHT, bar.value / maxValue * PLOT_HEIGHT) }]} />
            </View>
            {hasDayLabels && <Text size="caption" font="mono" color="textSecondary">{formatDate(bar.startAt, 'weekdayInitial').toUpperCase()}</Text>}
          </Touchable>
        ))}
      </View>
      {!hasDayLabels && (
        <View style={styles.ends}>
          {[bars[0], bars.at(-1)].map(bar => bar && <Text key={bar.date} size="caption" font="mono" color="textSecondary">{formatDate(bar.startAt, 'dayMonth')}</Text>)}
        </View>
      )}
    </View>
  )
}
