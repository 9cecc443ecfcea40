import type { AgendaEvent } from '@recado/contracts/events'
import { addCalendarDays } from '@recado/contracts/wall-clock'
import { daysInWeek } from 'date-fns/constants'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { Banner } from '@/components/ui/Banner'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { SPACING } from '@/theme/tokens'

import type { AgendaDay } from './agenda-days'
import { DEFAULT_START_MINUTE } from './agenda-days'
import { AgendaHeader } from './AgendaHeader'
import { findFreeMinute } from './day-layout'
import type { TimelineOptions } from './DayColumn'
import { SwipeArea } from './SwipeArea'
import { Timeline } from './Timeline'
import type { AgendaMode } from './timeline-metrics'
import { WeekStrip } from './WeekStrip'

const MODES: AgendaMode[] = ['day', 'week']

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
})

interface AgendaViewProps extends TimelineOptions {
  weekQuery: QueryState<unknown>
  week: AgendaDay[]
  /** The paid events that need a new time. */
  flaggedEvents: AgendaEvent[]
  selectedDate: string
  onChangeMode: (mode: AgendaMode) => void
  onSelectDate: (date: string) => void
}

export function AgendaView({ weekQuery, week, flaggedEvents, selectedDate, onChangeMode, onSelectDate, ...options }: AgendaViewProps): ReactNode {
  const { t } = useTranslation('agenda')
  const { mode, today, currentMinute, isOffline, onOpenEvent, onCreateEvent } = options
  const selectedDays = week.filter(day => day.date === selectedDate)
  const visibleDays = mode === 'week' ? week : selectedDays
  const isEmpty = weekQuery.data !== undefined && visibleDays.every(day => day.blocks.length === 0)
  const [flaggedEvent] = flaggedEvents

  function createEventAtFreeTime(): void {
    const earliestMinute = Math.max(DEFAULT_START_MINUTE, selectedDate === today ? Math.ceil(currentMinute / 30) * 30 : 0)
    onCreateEvent(selectedDate, findFreeMinute(selectedDays.flatMap(day => day.blocks), earliestMinute))
  }

  function openDay(date: string): void {
    onSelectDate(date)
    onChangeMode('day')
  }

  return (
    <Screen header={<AgendaHeader selectedDate={selectedDate} today={today} isOffline={isOffline} onSelectDate={onSelectDate} onCreateEvent={createEventAtFreeTime} />}>
      <SegmentedControl options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))} value={mode} isInset onChange={onChangeMode} />
      <SwipeArea onSwipe={direction => onSelectDate(addCalendarDays(selectedDate, direction * daysInWeek))}>
        <WeekStrip week={week} mode={mode} selectedDate={selectedDate} today={today} onSelectDate={openDay} />
      </SwipeArea>
      <SwipeArea style={styles.timeline} onSwipe={direction => onSelectDate(addCalendarDays(selectedDate, direction * visibleDays.length))}>
        <QueryContent query={weekQuery}>
          {() => <Timeline key={`${mode}:${selectedDate}`} {...options} days={visibleDays} onRefresh={weekQuery.refetch} />}
        </QueryContent>
      </SwipeArea>
      {isEmpty && (
        <View style={styles.banner}>
          <Banner tone="neutral" message={t(`empty.${mode}`)} action={isOffline ? undefined : { label: t('addEvent'), onPress: createEventAtFreeTime }} />
        </View>
      )}
      {flaggedEvent && (
        <View style={styles.banner}>
          <Banner tone="warning" message={t('flaggedEvents', { count: flaggedEvents.length })} action={{ label: t('review'), onPress: () => onOpenEvent(flaggedEvent) }} />
        </View>
      )}
    </Screen>
  )
}
