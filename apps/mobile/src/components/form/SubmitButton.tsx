import type { ReactNode } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { Button } from '@/components/ui/Button'

import { useFormSubmission } from './use-form-submission'

interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  label: string
  isDisabled?: boolean
  onSubmit: (values: Output) => Promise<unknown>
}

export function SubmitButton<Input extends FieldValues, Output>({ form, label, isDisabled, onSubmit }: SubmitButtonProps<Input, Output>): ReactNode {
  const { isSubmitting, submitForm } = useFormSubmission(form, onSubmit)
  return <Button label={label} isLoading={isSubmitting} isDisabled={isDisabled} onPress={submitForm} />
}
