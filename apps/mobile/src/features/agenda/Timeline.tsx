import { formatMinuteOfDay } from '@recado/contracts/wall-clock'
import type { ComponentRef, ReactNode } from 'react'
import { useRef } from 'react'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { usePullToRefresh } from '@/lib/use-pull-to-refresh'
import { SPACING } from '@/theme/tokens'

import type { AgendaDay } from './agenda-days'
import { getInitialHour } from './agenda-days'
import type { TimelineOptions } from './DayColumn'
import { DayColumn } from './DayColumn'
import { GUTTER_WIDTHS, HOUR_HEIGHT, HOURS } from './timeline-metrics'

const styles = StyleSheet.create({
  content: { flexDirection: 'row', paddingTop: SPACING.lg, paddingBottom: SPACING.xxl },
  // Each label is centred on the line at which its hour starts.
  hour: { top: -HOUR_HEIGHT / 2, height: HOUR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
})

interface TimelineProps extends TimelineOptions {
  days: AgendaDay[]
  onRefresh: () => Promise<unknown>
}

export function Timeline({ days, onRefresh, ...options }: TimelineProps): ReactNode {
  const { mode, today, currentMinute } = options
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const refreshProps = usePullToRefresh(onRefresh)

  function scrollToInitialHour(): void {
    const showsOnlyToday = days.every(day => day.date === today)
    scrollViewRef.current?.scrollTo({ y: getInitialHour(days, showsOnlyToday ? currentMinute : undefined) * HOUR_HEIGHT, animated: false })
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
      onContentSizeChange={scrollToInitialHour}
    >
      <View aria-hidden style={{ width: GUTTER_WIDTHS[mode] }}>
        {HOURS.map(hour => (
          <View key={hour} style={styles.hour}>
            <Text size="caption" font="mono" color="textSecondary" maxFontSizeMultiplier={1.2}>{formatMinuteOfDay(hour * 60)}</Text>
          </View>
        ))}
      </View>
      {days.map(day => <DayColumn key={day.date} day={day} {...options} />)}
    </ScrollView>
  )
}
