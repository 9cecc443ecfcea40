import type { BusinessHours } from '@recado/contracts/business-hours'
import { businessHoursSchema } from '@recado/contracts/business-hours'

import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

import { BUSINESS_HOURS_KEY } from './hours-queries'

export async function saveBusinessHours(body: BusinessHours): Promise<void> {
  queryClient.setQueryData(BUSINESS_HOURS_KEY, await requestApi('/api/business-hours', { method: 'PUT', body, schema: businessHoursSchema }))
}
