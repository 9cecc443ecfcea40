import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useDateFormatter } from '@/lib/dates'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { AgendaDay } from './agenda-days'
import type { AgendaMode } from './timeline-metrics'
import { GUTTER_WIDTHS } from './timeline-metrics'

const useStyles = createThemedStyles(colors => ({
  strip: { flexDirection: 'row', paddingTop: SPACING.xs, paddingBottom: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.lg, borderBottomWidth: 1, borderColor: colors.separator },
  columnHeaders: { paddingLeft: GUTTER_WIDTHS.week, paddingRight: 0 },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.full },
  todayCircle: { backgroundColor: colors.controlBackground },
  selectedCircle: { backgroundColor: colors.textPrimary },
  dot: { width: 4, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.textSecondary, opacity: 0 },
  visibleDot: { opacity: 0.7 },
}))

interface WeekStripProps {
  week: AgendaDay[]
  mode: AgendaMode
  selectedDate: string
  today: string
  onSelectDate: (date: string) => void
}

/** Selects a day. Above the week grid it also heads the columns. */
export function WeekStrip({ week, mode, selectedDate, today, onSelectDate }: WeekStripProps): ReactNode {
  const { t } = useTranslation('agenda')
  const styles = useStyles()
  const { formatDate } = useDateFormatter()
  return (
    <View style={[styles.strip, mode === 'week' && styles.columnHeaders]}>
      {week.map(({ date, noon, blocks }) => {
        const isSelected = date === (mode === 'day' ? selectedDate : today)
        const label = t('dayLabel', { date: formatDate(noon, 'weekdayDate'), count: blocks.length })
        return (
          <Touchable key={date} aria-label={label} aria-selected={isSelected} style={styles.day} onPress={() => onSelectDate(date)}>
            <Text size="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>{formatDate(noon, 'weekday')}</Text>
            <View style={[styles.circle, date === today && styles.todayCircle, isSelected && styles.selectedCircle]}>
              <Text font="medium" color={isSelected ? 'surface' : 'textPrimary'} maxFontSizeMultiplier={1.4}>{formatDate(noon, 'dayOfMonth')}</Text>
            </View>
            <View style={[styles.dot, mode === 'day' && blocks.length > 0 && !isSelected && styles.visibleDot]} />
          </Touchable>
        )
      })}
    </View>
  )
}
