import type { ReactNode } from 'react'
import { useRef } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useFormState } from 'react-hook-form'

import { Button } from '@/components/ui/Button'

interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  label: string
  isDisabled?: boolean
  /** Usually a mutation's `mutateAsync`. The mutation reports its own failure, and the form keeps its input. */
  onSubmit: (values: Output) => Promise<unknown>
}

export function SubmitButton<Input extends FieldValues, Output>({ form, label, isDisabled, onSubmit }: SubmitButtonProps<Input, Output>): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control })
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isRunningRef = useRef(false)

  async function submitForm(): Promise<void> {
    if (isRunningRef.current) {
      return
    }
    isRunningRef.current = true
    await form.handleSubmit(values => Promise.allSettled([onSubmit(values)]))()
    isRunningRef.current = false
  }

  return <Button label={label} isLoading={isSubmitting} isDisabled={isDisabled} onPress={submitForm} />
}
