import AsyncStorage from '@react-native-async-storage/async-storage'

import { persistCache } from './persisted-cache'
import { queryClient } from './query-client'

jest.useFakeTimers()

describe('persistCache', () => {
  it('writes twice for 100 changes within a second', async () => {
    const stopPersisting = persistCache()

    for (let changeIndex = 0; changeIndex < 100; changeIndex++) {
      queryClient.setQueryData(['account'], { changeIndex })
      await jest.advanceTimersByTimeAsync(10)
    }
    await jest.advanceTimersByTimeAsync(10_000)
    stopPersisting()

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2)
  })
})
