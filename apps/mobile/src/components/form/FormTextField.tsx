import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'

import type { TextFieldProps } from '@/components/ui/TextField'
import { TextField } from '@/components/ui/TextField'

import type { FormControlProps } from './form-control'

/** `ref` lets a failed submit focus the first invalid field, which scrolls it into view. */
export function FormTextField<Input extends FieldValues, Output>({ control, name, ...props }: FormControlProps<Input, Output> & TextFieldProps): ReactNode {
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })
  return <TextField {...props} ref={ref} value={value ?? ''} error={fieldState.error?.message} onChangeText={onChange} onBlur={onBlur} />
}
