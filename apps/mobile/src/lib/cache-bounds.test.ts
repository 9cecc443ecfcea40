import { selectPersistedQueries } from './cache-bounds'

function buildQuery(queryKey, data = {}, dataUpdatedAt = 0) {
  return { queryKey, state: { data, dataUpdatedAt } }
}

describe('selectPersistedQueries', () => {
  it('keeps the 20 most recent chats', () => {
    const chats = Array.from({ length: 100 }, (_, index) => buildQuery(['messages', index], {}, index))

    expect(selectPersistedQueries(chats).map(query => query.queryKey[1])).toEqual(Array.from({ length: 20 }, (_, index) => 99 - index))
  })

  it('keeps only the first page of a list', () => {
    const inbox = buildQuery(['conversations', 'list', {}], { pages: ['first', 'second'], pageParams: [null, 'cursor'] })

    expect(selectPersistedQueries([inbox])[0].state.data).toEqual({ pages: ['first'], pageParams: [null] })
  })

  it('omits searches', () => {
    expect(selectPersistedQueries([buildQuery(['conversations', 'list', { search: 'ana' }])])).toEqual([])
  })

  it('drops chats before the account when the size limit is reached', () => {
    const queries = [buildQuery(['messages', 'long'], 'a'.repeat(600_000)), buildQuery(['account'])]

    expect(selectPersistedQueries(queries).map(query => query.queryKey)).toEqual([['account']])
  })
})
