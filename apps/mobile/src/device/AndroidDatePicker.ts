import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import type { DatePickerProps } from './device-services'

/** Opens the system dialog once. The library's component would reset the user's selection whenever a callback changes. */
export function AndroidDatePicker({ mode, value, timeZone, isOpen, onChange, onClose }: DatePickerProps): null {
  const confirmValue = useEffectEvent((date: Date) => {
    onClose()
    onChange(date)
  })
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({ mode, value, timeZoneName: timeZone, is24Hour: true, onValueChange: (_event, date) => confirmValue(date), onDismiss: onClose })
  })

  useEffect(() => {
    if (isOpen) {
      openDialog()
      return () => void DateTimePickerAndroid.dismiss(mode)
    }
  }, [isOpen, mode])

  return null
}
