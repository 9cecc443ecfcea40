import type { BusinessHours } from '@recado/contracts/business-hours'
import { businessHoursSchema } from '@recado/contracts/business-hours'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

export const BUSINESS_HOURS_KEY = ['business-hours']

export function useBusinessHoursQuery(): UseQueryResult<BusinessHours> {
  return useQuery({ queryKey: BUSINESS_HOURS_KEY, queryFn: ({ signal }) => requestApi('/api/business-hours', { schema: businessHoursSchema, signal }) })
}
