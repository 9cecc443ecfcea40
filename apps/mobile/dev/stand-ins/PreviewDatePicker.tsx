import { tz } from '@date-fns/tz'
import { format } from 'date-fns/format'
import { parse } from 'date-fns/parse'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import type { DatePickerProps } from '@/device/device-services'
import { FONT_FAMILIES, SPACING } from '@/theme/tokens'

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } })

export function PreviewDatePicker({ title, mode, value, timeZone, isOpen, onChange, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation()
  const options = { in: tz(timeZone) }
  const parts = { date: format(value, INPUT_FORMATS.date, options), time: format(value, INPUT_FORMATS.time, options) }

  function changePart(text: string): void {
    const { date, time }: typeof parts = { ...parts, [mode]: text || parts[mode] }
    onChange(new Date(parse(`${date} ${time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value, options)))
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View style={styles.content}>
        <input
          type={mode}
          aria-label={title}
          defaultValue={parts[mode]}
          style={{ padding: SPACING.md, fontFamily: FONT_FAMILIES.regular, fontSize: 17 }}
          onChange={event => changePart(event.target.value)}
        />
        <Button label={t('done')} onPress={onClose} />
      </View>
    </Sheet>
  )
}
