import type { SessionRequest } from '@recado/contracts/auth'
import { sessionRequestSchema, SIGN_IN_CODE_LENGTH } from '@recado/contracts/auth'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/form/FormTextField'
import { useFormSubmission } from '@/components/form/use-form-submission'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/Button'
import { useAndroidBack } from '@/lib/use-android-back'

interface CodeFormProps {
  email: string
  isResending: boolean
  onSubmit: (request: SessionRequest) => Promise<unknown>
  onResend: () => void
  onChangeEmail: () => void
}

export function CodeForm({ email, isResending, onSubmit, onResend, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation('auth')
  const form = useSchemaForm(sessionRequestSchema, { email, code: '' })
  const { isSubmitting, submitForm } = useFormSubmission(form, onSubmit)
  useAndroidBack(onChangeEmail)
  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={SIGN_IN_CODE_LENGTH}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('signIn')} isLoading={isSubmitting} onPress={submitForm} />
      <Button label={t('resendCode')} variant="secondary" isLoading={isResending} onPress={onResend} />
      <Button label={t('changeEmail')} variant="secondary" onPress={onChangeEmail} />
    </>
  )
}
