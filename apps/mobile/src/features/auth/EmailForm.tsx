import type { SignInCodeRequest } from '@recado/contracts/auth'
import { signInCodeRequestSchema } from '@recado/contracts/auth'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/form/FormTextField'
import { useFormSubmission } from '@/components/form/use-form-submission'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/Button'

interface EmailFormProps {
  defaultEmail: string
  onSubmit: (request: SignInCodeRequest) => Promise<unknown>
}

export function EmailForm({ defaultEmail, onSubmit }: EmailFormProps): ReactNode {
  const { t } = useTranslation('auth')
  const form = useSchemaForm(signInCodeRequestSchema, { email: defaultEmail })
  const { isSubmitting, submitForm } = useFormSubmission(form, onSubmit)
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('continueWithEmail')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  )
}
