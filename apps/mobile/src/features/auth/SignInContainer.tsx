import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showSuccess } from '@/lib/feedback'

import { requestSignInCode, startSession } from './auth-mutations'
import { CodeForm } from './CodeForm'
import { EmailForm } from './EmailForm'
import { SignInView } from './SignInView'

export function SignInContainer(): ReactNode {
  const { t } = useTranslation('auth')
  const [email, setEmail] = useState<string>()
  const codeMutation = useMutation({ mutationFn: requestSignInCode, onSuccess: (_result, request) => setEmail(request.email) })
  const sessionMutation = useMutation({ mutationFn: startSession })

  if (!email) {
    return (
      <SignInView title={t('title')} description={t('tagline')}>
        <EmailForm defaultEmail={codeMutation.variables?.email ?? ''} onSubmit={codeMutation.mutateAsync} />
      </SignInView>
    )
  }
  return (
    <SignInView title={t('codeTitle')} description={t('codeSentTo', { email })}>
      <CodeForm
        email={email}
        isResending={codeMutation.isPending}
        onSubmit={sessionMutation.mutateAsync}
        onResend={() => codeMutation.mutate({ email }, { onSuccess: () => showSuccess(t('codeResent')) })}
        onChangeEmail={() => setEmail(undefined)}
      />
    </SignInView>
  )
}
