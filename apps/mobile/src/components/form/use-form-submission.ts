import { useRef } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useFormState } from 'react-hook-form'

interface FormSubmission {
  isSubmitting: boolean
  submitForm: () => Promise<void>
}

/** `onSubmit` is usually a mutation's `mutateAsync`. The mutation reports its own failure, and the form keeps its input. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmission {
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

  return { isSubmitting, submitForm }
}
