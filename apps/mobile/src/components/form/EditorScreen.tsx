import { router } from 'expo-router'
import type { PropsWithChildren, ReactNode } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Banner } from '@/components/ui/Banner'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { useIsOffline } from '@/lib/connectivity'
import { useDiscardGuard } from '@/lib/use-discard-guard'

import { SubmitButton } from './SubmitButton'

interface EditorScreenProps<Input extends FieldValues, Output, Result> {
  title: string
  form: UseFormReturn<Input, unknown, Output>
  submitLabel?: string
  isSubmitDisabled?: boolean
  /** The editor stays open, with its input, when this rejects. */
  onSubmit: (values: Output) => Promise<Result>
  /** Navigates after a successful submit. The default goes back. */
  onSaved?: (result: Result) => void
}

/** A modal form. It closes after saving, and asks before it discards changes. */
export function EditorScreen<Input extends FieldValues, Output, Result>(
  { title, form, submitLabel, isSubmitDisabled, onSubmit, onSaved, children }: PropsWithChildren<EditorScreenProps<Input, Output, Result>>,
): ReactNode {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const { isDirty, errors } = useFormState({ control: form.control })
  const { isLeaving, leaveScreen } = useDiscardGuard(isDirty, { title: t('discard.title'), message: t('discard.message') })

  async function saveValues(values: Output): Promise<void> {
    const result = await onSubmit(values)
    leaveScreen(() => onSaved ? onSaved(result) : router.back())
  }

  return (
    <Screen header={<StackHeader title={title} isModal />}>
      <ScrollContent>
        {children}
        {Object.keys(errors).length > 0 && <Banner tone="danger" message={t('validation.summary')} />}
        <SubmitButton form={form} label={submitLabel ?? t('save')} isDisabled={isSubmitDisabled || isOffline || isLeaving} onSubmit={saveValues} />
      </ScrollContent>
    </Screen>
  )
}
