import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { useLocale } from '@/lib/i18n'
import { SPACING } from '@/theme/tokens'

import type { DatePickerProps } from './device-services'

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  picker: { alignSelf: 'center' },
})

/** The system picker is a view and not a dialog, so it is shown in a sheet. */
export function IosDatePicker({ title, mode, value, timeZone, isOpen, onChange, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation()
  const locale = useLocale()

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
        <Button label={t('done')} onPress={onClose} />
      </View>
    </Sheet>
  )
}
