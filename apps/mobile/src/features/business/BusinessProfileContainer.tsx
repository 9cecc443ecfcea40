import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccount } from '@/lib/account-context'
import { showSuccess } from '@/lib/feedback'

import { updateBusiness } from './business-mutations'
import { BusinessProfileView } from './BusinessProfileView'

export function BusinessProfileContainer(): ReactNode {
  const { t } = useTranslation('business')
  const { business } = useAccount()
  const updateMutation = useMutation({ mutationFn: updateBusiness, onSuccess: () => showSuccess(t('saved')) })
  return <BusinessProfileView business={business} onSubmit={updateMutation.mutateAsync} />
}
