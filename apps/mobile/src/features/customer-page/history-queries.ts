import type { PaymentLink } from '@recado/contracts/payments'
import { paymentLinkPageSchema } from '@recado/contracts/payments'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

export function useCustomerLinksQuery(customerId: string): UseInfiniteQueryResult<PagedData<PaymentLink>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['customers', 'payment-links', customerId],
    queryFn: ({ pageParam, signal }) => requestApi('/api/payment-links', { query: { customerId, cursor: pageParam }, schema: paymentLinkPageSchema, signal }),
  })
}
