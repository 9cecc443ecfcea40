import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'

import type { TextFieldProps } from '@/components/ui/TextField'
import { TextField } from '@/components/ui/TextField'

import type { FormControlProps } from './form-control'

/** A whole number that is not negative. An empty field has the value null, and other input is ignored. */
export function FormNumberField<Input extends FieldValues, Output>({ control, name, ...props }: FormControlProps<Input, Output> & TextFieldProps): ReactNode {
  const { field: { ref, value, onChange }, fieldState } = useController({ control, name })

  function changeText(text: string): void {
    if (/^\d*$/.test(text)) {
      onChange(text === '' ? null : Number(text))
    }
  }

  return <TextField inputMode="numeric" maxLength={9} {...props} ref={ref} value={String(value ?? '')} error={fieldState.error?.message} onChangeText={changeText} />
}
