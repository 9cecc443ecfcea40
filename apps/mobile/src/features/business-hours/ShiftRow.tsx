import type { Shift } from '@recado/contracts/business-hours'
import { formatMinuteOfDay, getMinuteOfDay, parseMinuteOfDay, resolveInstant } from '@recado/contracts/wall-clock'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DateField } from '@/components/common/DateField'
import { useAccount } from '@/lib/account-context'
import { SPACING } from '@/theme/tokens'

// The time picker takes an instant. No time zone changes its offset on this date, so every time exists on it.
const REFERENCE_DATE = '2025-01-15'
const SHIFT_BOUNDS = ['startTime', 'endTime'] as const

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
})

/** `children` follows the two time fields. */
export function ShiftRow({ shift, onChange, children }: PropsWithChildren<{ shift: Shift, onChange: (shift: Shift) => void }>): ReactNode {
  const { t } = useTranslation('businessHours')
  const { timezone } = useAccount().business
  return (
    <View style={styles.row}>
      {SHIFT_BOUNDS.map(bound => (
        <View key={bound} style={styles.field}>
          <DateField
            mode="time"
            label={t(bound)}
            value={resolveInstant(REFERENCE_DATE, parseMinuteOfDay(shift[bound]), timezone)}
            onChange={instant => onChange({ ...shift, [bound]: formatMinuteOfDay(getMinuteOfDay(instant, timezone)) })}
          />
        </View>
      ))}
      {children}
    </View>
  )
}
