import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { useLocale } from '@/lib/i18n'
import { SPACING } from '@/theme/tokens'

import type { DatePickerProps } from './device-services'

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  picker: { alignSelf: 'center' },
})

/** Android's picker is a dialog of its own. The iOS picker is a view, so it is shown in a sheet. */
export function NativeDatePicker({ title, mode, value, timeZone, isOpen, onChange, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation()
  const locale = useLocale()

  function confirmValue(date: Date): void {
    onClose()
    onChange(date)
  }

  if (Platform.OS === 'android') {
    return isOpen && <DateTimePicker mode={mode} value={value} timeZoneName={timeZone} is24Hour onValueChange={(_event, date) => confirmValue(date)} onDismiss={onClose} />
  }
  return (
    <Sheet title={title} isOpen={isOpen} hasOwnGestures onClose={onClose}>
      <View style={styles.content}>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          timeZoneName={timeZone}
          locale={locale}
          style={styles.picker}
          onValueChange={(_event, date) => onChange(date)}
        />
        <Button label={t('done')} onPress={() => confirmValue(value)} />
      </View>
    </Sheet>
  )
}
