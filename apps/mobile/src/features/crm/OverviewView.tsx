import type { InsightStatus, Statistics } from '@recado/contracts/crm'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { RefreshControl, ScrollView, StyleSheet } from 'react-native'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { usePullToRefresh } from '@/lib/use-pull-to-refresh'
import { SPACING } from '@/theme/tokens'

import { DailyChart } from './DailyChart'
import { InsightCard } from './InsightCard'
import type { MetricName } from './metrics'
import { MetricTiles } from './MetricTiles'

const styles = StyleSheet.create({ content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs } })

interface OverviewViewProps {
  statisticsQuery: QueryState<Statistics>
  insightQuery: QueryState<InsightStatus>
  isRefreshingInsight: boolean
  onRefreshInsight: () => void
}

export function OverviewView({ statisticsQuery, insightQuery, isRefreshingInsight, onRefreshInsight }: OverviewViewProps): ReactNode {
  const [metricName, setMetricName] = useState<MetricName>('revenue')
  const refreshProps = usePullToRefresh(() => Promise.all([statisticsQuery.refetch(), insightQuery.refetch()]))

  return (
    <QueryContent query={statisticsQuery}>
      {statistics => (
        <ScrollView contentContainerStyle={styles.content} refreshControl={<RefreshControl {...refreshProps} />}>
          <MetricTiles statistics={statistics} selectedName={metricName} onSelect={setMetricName} />
          <DailyChart days={statistics.days} metricName={metricName} />
          <InsightCard insightQuery={insightQuery} isRefreshing={isRefreshingInsight} onRefresh={onRefreshInsight} />
        </ScrollView>
      )}
    </QueryContent>
  )
}
