import type { CustomerTag } from '@recado/contracts/customer-tags'
import { customerTagPageSchema } from '@recado/contracts/customer-tags'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

/** Most used first, and empty until loaded. */
export function useCustomerTags(): CustomerTag[] {
  const { data } = useQuery({
    queryKey: ['customers', 'tags'],
    queryFn: ({ signal }) => requestApi('/api/customer-tags', { schema: customerTagPageSchema, signal }),
  })
  return data?.items ?? []
}
