import type { Customer, CustomerQuery } from '@recado/contracts/customers'
import { customerPageSchema, customerSchema } from '@recado/contracts/customers'
import type { QueryKey, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import { useIsOffline } from '@/lib/connectivity'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

export function getCustomerKey(customerId: string | null | undefined): QueryKey {
  return ['customers', 'detail', customerId]
}

export function useCustomersQuery(filters: Pick<CustomerQuery, 'search' | 'tag'>): UseInfiniteQueryResult<PagedData<Customer>> {
  const isOffline = useIsOffline()

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['customers', 'list', filters],
    queryFn: ({ pageParam, signal }) => requestApi('/api/customers', { query: { ...filters, cursor: pageParam }, schema: customerPageSchema, signal }),
    placeholderData: isOffline ? undefined : keepPreviousData,
  })
}

/** Idle while there is no id. */
export function useCustomerQuery(customerId: string | null | undefined): UseQueryResult<Customer> {
  return useQuery({
    queryKey: getCustomerKey(customerId),
    queryFn: ({ signal }) => requestApi(`/api/customers/${customerId}`, { schema: customerSchema, signal }),
    enabled: Boolean(customerId),
  })
}
