import type { ReactNode } from 'react'
import { useState } from 'react'

import type { FieldProps } from '@/components/ui/Field'
import { PickerField } from '@/components/ui/PickerField'
import type { DatePickerProps } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'
import { useAccount } from '@/lib/account-context'
import { useDateFormatter } from '@/lib/dates'

/** Picks the date or the time of an instant, in the business's time zone. */
export function DateField({ mode, value, onChange, ...fieldProps }: FieldProps & Pick<DatePickerProps, 'mode' | 'value' | 'onChange'>): ReactNode {
  const services = useDeviceServices()
  const { business } = useAccount()
  const { formatDate } = useDateFormatter()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <PickerField {...fieldProps} valueLabel={formatDate(value, mode)} onPress={() => setIsOpen(true)} />
      <services.DatePicker title={fieldProps.label} mode={mode} value={value} timeZone={business.timezone} isOpen={isOpen} onChange={onChange} onClose={() => setIsOpen(false)} />
    </>
  )
}
