import type { BusinessHours, Shift } from '@recado/contracts/business-hours'
import { getShiftRange, MAX_SHIFTS_PER_DAY } from '@recado/contracts/business-hours'
import { formatMinuteOfDay } from '@recado/contracts/wall-clock'
import { minutesInDay } from 'date-fns/constants'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { SwitchField } from '@/components/ui/SwitchField'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

import { ShiftRow } from './ShiftRow'

const DEFAULT_SHIFT: Shift = { startTime: '09:00', endTime: '18:00' }

const useStyles = createThemedStyles(colors => ({
  day: { gap: SPACING.sm, paddingBottom: SPACING.lg, borderBottomWidth: 1, borderColor: colors.separator },
}))

/** A 2 h shift that starts 1 h after the last of `shifts`. Undefined at `MAX_SHIFTS_PER_DAY` or past midnight. */
function suggestNextShift(shifts: Shift[]): Shift | undefined {
  const startMinute = getShiftRange(shifts.at(-1) ?? DEFAULT_SHIFT).endMinute + 60
  if (shifts.length >= MAX_SHIFTS_PER_DAY || startMinute >= minutesInDay) {
    return undefined
  }
  return { startTime: formatMinuteOfDay(startMinute), endTime: formatMinuteOfDay(Math.min(startMinute + 120, minutesInDay)) }
}

export function DayShiftsField({ control, weekdayIndex, label }: { control: Control<BusinessHours>, weekdayIndex: number, label: string }): ReactNode {
  const { t } = useTranslation('businessHours')
  const styles = useStyles()
  const { field: { value: shifts, onChange }, fieldState: { error } } = useController({ control, name: `weeklyShifts.${weekdayIndex}` })
  // A day that is switched on starts with the shifts of the first open day.
  const initialShifts = useWatch({ control, name: 'weeklyShifts' }).find(dayShifts => dayShifts.length > 0) ?? [DEFAULT_SHIFT]
  const nextShift = suggestNextShift(shifts)
  return (
    <View style={styles.day}>
      <SwitchField label={label} hint={shifts.length > 0 ? undefined : t('closed')} value={shifts.length > 0} onChange={isOpen => onChange(isOpen ? initialShifts : [])} />
      {[...shifts.entries()].map(([index, shift]) => (
        <ShiftRow key={index} shift={shift} onChange={newShift => onChange(shifts.with(index, newShift))}>
          {index === 0
            ? <IconButton icon={Plus} label={t('addShift', { weekday: label })} isDisabled={!nextShift} onPress={() => onChange([...shifts, nextShift])} />
            : <IconButton icon={X} label={t('removeShift', { weekday: label })} onPress={() => onChange(shifts.toSpliced(index, 1))} />}
        </ShiftRow>
      ))}
      {error && <Text role="alert" size="secondary" color="danger">{error.message}</Text>}
    </View>
  )
}
