import { formatPercentChange } from './metrics'

describe('formatPercentChange', () => {
  it.each([
    [112, 100, '+12%'],
    [50, 200, '−75%'],
    [100, 100, '+0%'],
    [10, 0, null],
    [10, -50, null],
  ])('describes %d after %d as %s', (currentValue, previousValue, expected) => {
    expect(formatPercentChange(currentValue, previousValue)).toBe(expected)
  })
})
