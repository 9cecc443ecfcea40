import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useWatch } from 'react-hook-form'

import { useMinutesFormatter } from '@/lib/durations'

import type { FormControlProps } from './form-control'
import { FormSelectField } from './FormSelectField'

/** Picks a number of minutes among `minuteCounts` and the current value. */
export function FormMinutesField<Input extends FieldValues, Output>(
  { minuteCounts, ...props }: FormControlProps<Input, Output> & { label: string, hint?: string, minuteCounts: number[] },
): ReactNode {
  const formatMinutes = useMinutesFormatter()
  const currentValue: number = useWatch({ control: props.control, name: props.name })
  const values = [...new Set([...minuteCounts, currentValue])].sort((first, second) => first - second)
  return <FormSelectField {...props} options={values.map(value => ({ value, label: formatMinutes(value) }))} />
}
