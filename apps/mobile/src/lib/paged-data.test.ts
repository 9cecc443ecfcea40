import { listPagedItems, upsertPagedItem } from './paged-data'

const rules = { isIncluded: true, compareItems: (first, second) => second.time - first.time }
const newerRow = { id: 'a', time: 20, rowVersion: 2 }
const olderRow = { id: 'b', time: 10, rowVersion: 2 }
const data = { pages: [{ items: [newerRow], nextCursor: '1' }, { items: [olderRow], nextCursor: '2' }], pageParams: [] }

function listIds(pagedData) {
  return listPagedItems(pagedData).map(row => row.id)
}

describe('upsertPagedItem', () => {
  it('moves an updated row to its sorted index', () => {
    expect(listIds(upsertPagedItem(data, { id: 'b', time: 30, rowVersion: 3 }, rules))).toEqual(['b', 'a'])
  })

  it('ignores a lower row version', () => {
    expect(upsertPagedItem(data, { id: 'b', time: 30, rowVersion: 1 }, rules)).toBe(data)
  })

  it('removes a row that no longer passes the filters', () => {
    expect(listIds(upsertPagedItem(data, newerRow, { ...rules, isIncluded: false }))).toEqual(['b'])
  })

  it('omits a row that sorts after the loaded pages', () => {
    expect(listIds(upsertPagedItem(data, { id: 'c', time: 5, rowVersion: 1 }, rules))).toEqual(['a', 'b'])
  })
})
