import type { Statistics } from '@recado/contracts/crm'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { MetricName } from './metrics'
import { formatPercentChange, formatResolvedPercent, formatSignedNumber, METRIC_NAMES } from './metrics'
import { useMetricFormatter } from './use-metric-formatter'

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: SPACING.md - 1, borderWidth: 1, borderColor: colors.surface, borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  selectedTile: { borderColor: colors.separator },
}))

interface MetricTilesProps {
  statistics: Statistics
  selectedName: MetricName
  onSelect: (name: MetricName) => void
}

export function MetricTiles({ statistics: { current, previous, periodDays }, selectedName, onSelect }: MetricTilesProps): ReactNode {
  const { t } = useTranslation('crm')
  const styles = useStyles()
  const formatMetric = useMetricFormatter()

  function describeMetric(name: MetricName): string {
    if (name === 'aiResolvedCount') {
      const values = { resolved: current.aiResolvedCount, total: current.conversationCount, previous: formatResolvedPercent(previous) }
      return t(previous.conversationCount > 0 ? 'resolvedShareWithPrevious' : 'resolvedShare', values)
    }
    if (current[name] === previous[name]) {
      return Number(current[name]) === 0 ? t('noComparison') : t('noChange', { periodDays })
    }
    const change = name === 'bookingCount'
      ? formatSignedNumber(current.bookingCount - previous.bookingCount)
      : formatPercentChange(Number(current[name]), Number(previous[name]))
    return change === null ? t('noComparison') : t('change', { change, periodDays })
  }

  return (
    <View style={styles.grid}>
      {METRIC_NAMES.map(name => (
        <Touchable key={name} aria-selected={name === selectedName} style={[styles.tile, name === selectedName && styles.selectedTile]} onPress={() => onSelect(name)}>
          <Text size="secondary" color="textSecondary">{t(`metrics.${name}`)}</Text>
          <Text size="figure" font="semibold" numberOfLines={1} adjustsFontSizeToFit>
            {name === 'aiResolvedCount' ? formatResolvedPercent(current) : formatMetric(current, name)}
          </Text>
          <Text size="caption" color="textSecondary">{describeMetric(name)}</Text>
        </Touchable>
      ))}
    </View>
  )
}
