import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import { invalidateCache } from './cache-invalidation'
import { CURSOR_PAGINATION, getNextPageLoader, listPagedItems } from './paged-data'
import { queryClient } from './query-client'

const queryKey = ['messages']

afterEach(() => queryClient.clear())

describe('invalidateCache', () => {
  it('refetches a query whose first response was in transit', async () => {
    const queryFn = jest.fn().mockResolvedValueOnce(['Hola']).mockResolvedValueOnce(['¿Sigues ahí?', 'Hola'])
    new QueryObserver(queryClient, { queryKey, queryFn, staleTime: Infinity }).subscribe(() => {})

    void invalidateCache({ queryKey })

    await waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual(['¿Sigues ahí?', 'Hola']))
  })

  it('completes the refetch of a list that is scrolled to its end meanwhile', async () => {
    queryClient.setQueryData(queryKey, { pages: [{ items: ['cached'], nextCursor: 'cursor' }], pageParams: [undefined] })
    const queryFn = async ({ pageParam }) => pageParam ? { items: ['older'], nextCursor: null } : { items: ['missed', 'cached'], nextCursor: 'cursor' }
    const observer = new InfiniteQueryObserver(queryClient, { ...CURSOR_PAGINATION, queryKey, queryFn, staleTime: Infinity })
    observer.subscribe(() => {})

    void invalidateCache({ queryKey })
    getNextPageLoader(observer.getCurrentResult())?.()

    await waitFor(() => expect(listPagedItems(queryClient.getQueryData(queryKey))).toEqual(['missed', 'cached']))
  })
})
