import { startOfMinute } from 'date-fns/startOfMinute'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DateField } from '@/components/common/DateField'
import { SPACING } from '@/theme/tokens'

import type { FormControlProps } from './form-control'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  date: { flex: 3 },
  time: { flex: 2 },
})

/** The value is an ISO timestamp, and the form must give it a default. */
export function FormDateTimeField<Input extends FieldValues, Output>({ control, name }: FormControlProps<Input, Output>): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const value = new Date(field.value)

  function changeValue(date: Date): void {
    field.onChange(startOfMinute(date).toISOString())
  }

  return (
    <View style={styles.row}>
      <View style={styles.date}><DateField mode="date" label={t('date')} value={value} error={fieldState.error?.message} onChange={changeValue} /></View>
      <View style={styles.time}><DateField mode="time" label={t('time')} value={value} onChange={changeValue} /></View>
    </View>
  )
}
