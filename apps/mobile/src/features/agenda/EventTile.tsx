import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useEventStatus } from '@/features/events/use-event-status'
import { useTimeRangeFormatter } from '@/features/events/use-time-range-formatter'
import { getCustomerName } from '@/lib/customer-name'
import { useColors } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { EventBlock } from './day-layout'
import type { AgendaMode } from './timeline-metrics'
import { getRangeFrame } from './timeline-metrics'

const MIN_TWO_LINE_HEIGHT = 50
// A tile's height is its duration, so its text cannot grow further.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 }

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingHorizontal: 1, paddingTop: 2, paddingBottom: 1 },
  tile: { flex: 1, overflow: 'hidden', paddingHorizontal: 10, paddingTop: 6, borderRadius: RADIUS.md },
  weekTile: { paddingHorizontal: 3, paddingTop: SPACING.xs, borderRadius: RADIUS.sm },
  weekText: { fontSize: 11, lineHeight: 13 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
})

export function EventTile({ block, mode, onPress }: { block: EventBlock, mode: AgendaMode, onPress: () => void }): ReactNode {
  const colors = useColors()
  const formatTimeRange = useTimeRangeFormatter()
  const getStatus = useEventStatus()
  const { event, columnIndex, columnCount } = block
  const frame = getRangeFrame(block)
  const hasTwoLines = frame.height >= MIN_TWO_LINE_HEIGHT
  const customerName = event.customer && getCustomerName(event.customer)
  const description = [formatTimeRange(event), customerName].filter(Boolean).join(' · ')
  const status = event.type === 'other' && event.status === 'confirmed' ? undefined : getStatus(event)
  const label = [event.title, description, status?.label].filter(Boolean).join(', ')
  const backgroundColor = colors[`${status?.tone ?? 'neutral'}Tint`]

  return (
    <View style={[styles.frame, frame, { left: `${100 * columnIndex / columnCount}%`, width: `${100 / columnCount}%` }]}>
      <Touchable aria-label={label} style={[styles.tile, mode === 'week' && styles.weekTile, { backgroundColor }]} onPress={onPress}>
        {mode === 'week' && (
          <>
            <Text {...TEXT_PROPS} font="medium" ellipsizeMode="clip" style={styles.weekText}>{event.title}</Text>
            <Text {...TEXT_PROPS} color="textSecondary" ellipsizeMode="clip" style={styles.weekText}>{customerName?.split(' ')[0]}</Text>
          </>
        )}
        {mode === 'day' && (
          <>
            <View style={styles.titleRow}>
              <Text {...TEXT_PROPS} font="medium" style={styles.title}>
                {event.title}
                {!hasTwoLines && <Text size="secondary" color="textSecondary">{` · ${customerName ?? description}`}</Text>}
              </Text>
              {status && columnCount === 1 && <StatusLabel {...status} />}
            </View>
            {hasTwoLines && <Text {...TEXT_PROPS} size="secondary" color="textSecondary">{description}</Text>}
          </>
        )}
      </Touchable>
    </View>
  )
}
