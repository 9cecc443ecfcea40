import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { showSuccess } from '@/lib/feedback'

import { BusinessHoursView } from './BusinessHoursView'
import { saveBusinessHours } from './hours-mutations'
import { useBusinessHoursQuery } from './hours-queries'

export function BusinessHoursContainer(): ReactNode {
  const { t } = useTranslation('businessHours')
  const hoursQuery = useBusinessHoursQuery()
  const saveMutation = useMutation({ mutationFn: saveBusinessHours, onSuccess: () => showSuccess(t('saved')) })
  if (!hoursQuery.data) {
    return <PendingEditor title={t('title')} query={hoursQuery} />
  }
  return <BusinessHoursView hours={hoursQuery.data} onSubmit={saveMutation.mutateAsync} />
}
