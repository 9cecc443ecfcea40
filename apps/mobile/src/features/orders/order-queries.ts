import type { Order, OrderQuery } from '@recado/contracts/orders'
import { orderPageSchema, orderSchema } from '@recado/contracts/orders'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

export const ORDERS_KEY = ['orders']

export function useOrdersQuery(filters: Pick<OrderQuery, 'status' | 'customerId'>): UseInfiniteQueryResult<PagedData<Order>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...ORDERS_KEY, 'list', filters],
    queryFn: ({ pageParam, signal }) => requestApi('/api/orders', { query: { ...filters, cursor: pageParam }, schema: orderPageSchema, signal }),
  })
}

export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: [...ORDERS_KEY, 'detail', orderId],
    queryFn: ({ signal }) => requestApi(`/api/orders/${orderId}`, { schema: orderSchema, signal }),
  })
}
