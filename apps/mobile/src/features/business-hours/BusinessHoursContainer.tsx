import type { BusinessHours } from '@recado/contracts/business-hours'
import { businessHoursSchema } from '@recado/contracts/business-hours'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { requestApi } from '@/lib/api-client'
import { showSuccess } from '@/lib/feedback'
import { queryClient } from '@/lib/query-client'

import { BusinessHoursView } from './BusinessHoursView'
import { BUSINESS_HOURS_KEY, useBusinessHoursQuery } from './hours-queries'

async function saveBusinessHours(body: BusinessHours): Promise<void> {
  queryClient.setQueryData(BUSINESS_HOURS_KEY, await requestApi('/api/business-hours', { method: 'PUT', body, schema: businessHoursSchema }))
}

export function BusinessHoursContainer(): ReactNode {
  const { t } = useTranslation('businessHours')
  const hoursQuery = useBusinessHoursQuery()
  const saveMutation = useMutation({ mutationFn: saveBusinessHours, onSuccess: () => showSuccess(t('saved')) })
  if (!hoursQuery.data) {
    return <PendingEditor title={t('title')} query={hoursQuery} />
  }
  return <BusinessHoursView hours={hoursQuery.data} onSubmit={saveMutation.mutateAsync} />
}
