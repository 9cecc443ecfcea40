import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'

import type { TextFieldProps } from '@/components/ui/TextField'
import { TextField } from '@/components/ui/TextField'

import type { FormControlProps } from './form-control'

export function FormTextField<Input extends FieldValues, Output>({ control, name, ...props }: FormControlProps<Input, Output> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return <TextField {...props} value={field.value ?? ''} error={fieldState.error?.message} onChangeText={field.onChange} onBlur={field.onBlur} />
}
