import type { AgendaEvent } from '@recado/contracts/events'
import { formatMinuteOfDay } from '@recado/contracts/wall-clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { useDateFormatter } from '@/lib/dates'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

import type { AgendaDay } from './agenda-days'
import { findFreeMinute } from './day-layout'
import { EventTile } from './EventTile'
import type { AgendaMode } from './timeline-metrics'
import { getMinuteOffset, getRangeFrame, HOUR_HEIGHT, HOURS } from './timeline-metrics'

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1 },
  weekColumn: { borderLeftWidth: 1, borderColor: colors.separator },
  closedRange: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.surfaceSecondary, opacity: 0.55 },
  hour: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.separator },
  pressedHour: { backgroundColor: colors.controlBackground },
  tiles: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  dayTiles: { left: -1, right: SPACING.lg - 1 },
  currentTime: { position: 'absolute', left: 0, right: 0, height: 1.5, backgroundColor: colors.danger, pointerEvents: 'none' },
}))

export interface TimelineOptions {
  mode: AgendaMode
  today: string
  currentMinute: number
  isOffline: boolean
  onOpenEvent: (event: AgendaEvent) => void
  onCreateEvent: (date: string, minuteOfDay: number) => void
}

export function DayColumn({ day, mode, today, currentMinute, isOffline, onOpenEvent, onCreateEvent }: TimelineOptions & { day: AgendaDay }): ReactNode {
  const { t } = useTranslation('agenda')
  const styles = useStyles()
  const dateLabel = useDateFormatter().formatDate(day.noon, 'weekdayDate')
  return (
    <View style={[styles.column, mode === 'week' && styles.weekColumn]}>
      {day.closedRanges.map(range => <View key={range.startMinute} style={[styles.closedRange, getRangeFrame(range)]} />)}
      {HOURS.map((hour) => {
        const freeMinute = findFreeMinute(day.blocks, hour * 60)
        const isOccupied = freeMinute >= (hour + 1) * 60
        return (
          <Pressable
            key={hour}
            role="button"
            aria-label={t('newEventAt', { date: dateLabel, time: formatMinuteOfDay(freeMinute) })}
            aria-hidden={isOccupied}
            disabled={isOffline || isOccupied}
            style={({ pressed }) => [styles.hour, pressed && styles.pressedHour]}
            onPress={() => onCreateEvent(day.date, freeMinute)}
          />
        )
      })}
      <View style={[styles.tiles, mode === 'day' && styles.dayTiles]}>
        {day.blocks.map(block => <EventTile key={block.event.id} block={block} mode={mode} onPress={() => onOpenEvent(block.event)} />)}
      </View>
      {day.date === today && <View style={[styles.currentTime, { top: getMinuteOffset(currentMinute) }]} />}
    </View>
  )
}
