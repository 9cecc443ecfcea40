import type { PaymentLink } from '@recado/contracts/payments'
import { paymentLinkPageSchema, paymentLinkSchema } from '@recado/contracts/payments'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

import type { PaymentFilter } from './payment-cache'
import { getPaymentLinkKey, getPaymentListKey } from './payment-cache'

export function usePaymentLinksQuery(filter: PaymentFilter | undefined): UseInfiniteQueryResult<PagedData<PaymentLink>> {
  const filterQuery = filter === 'flagged' ? { flagged: true } : { status: filter }
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: getPaymentListKey(filter),
    queryFn: ({ pageParam, signal }) => requestApi('/api/payment-links', { query: { ...filterQuery, cursor: pageParam }, schema: paymentLinkPageSchema, signal }),
  })
}

export function usePaymentLinkQuery(linkId: string): UseQueryResult<PaymentLink> {
  return useQuery({
    queryKey: getPaymentLinkKey(linkId),
    queryFn: ({ signal }) => requestApi(`/api/payment-links/${linkId}`, { schema: paymentLinkSchema, signal }),
  })
}
