import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'

import type { SwitchFieldProps } from '@/components/ui/SwitchField'
import { SwitchField } from '@/components/ui/SwitchField'

import type { FormControlProps } from './form-control'

export function FormSwitchField<Input extends FieldValues, Output>(
  { control, name, ...props }: FormControlProps<Input, Output> & Omit<SwitchFieldProps, 'value' | 'onChange'>,
): ReactNode {
  const { field } = useController({ control, name })
  return <SwitchField {...props} value={Boolean(field.value)} onChange={field.onChange} />
}
