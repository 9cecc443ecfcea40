import type { Usage } from '@recado/contracts/billing'
import { usageSchema } from '@recado/contracts/billing'
import type { PaymentTransaction } from '@recado/contracts/payments'
import { transactionPageSchema } from '@recado/contracts/payments'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

export function useUsageQuery(): UseQueryResult<Usage> {
  return useQuery({ queryKey: ['dashboard', 'usage'], queryFn: ({ signal }) => requestApi('/api/usage', { schema: usageSchema, signal }) })
}

export function useTransactionsQuery(): UseInfiniteQueryResult<PagedData<PaymentTransaction>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['dashboard', 'transactions'],
    queryFn: ({ pageParam, signal }) => requestApi('/api/transactions', { query: { cursor: pageParam }, schema: transactionPageSchema, signal }),
  })
}
