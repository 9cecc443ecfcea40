import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccount } from '@/lib/account-context'
import { showSuccess } from '@/lib/feedback'

import { updateMember } from './business-mutations'
import { PersonalProfileView } from './PersonalProfileView'

export function PersonalProfileContainer(): ReactNode {
  const { t } = useTranslation('business')
  const { member } = useAccount()
  const updateMutation = useMutation({ mutationFn: updateMember, onSuccess: () => showSuccess(t('saved')) })
  return <PersonalProfileView member={member} onSubmit={updateMutation.mutateAsync} />
}
