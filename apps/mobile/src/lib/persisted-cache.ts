import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'

import { selectPersistedQueries } from './cache-bounds'
import { CACHE_LIFETIME_MS, queryClient } from './query-client'

const WRITE_INTERVAL_MS = 2000

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  throttleTime: WRITE_INTERVAL_MS,
  serialize: client => JSON.stringify({ ...client, clientState: { mutations: [], queries: selectPersistedQueries(client.clientState.queries) } }),
})

const PERSISTENCE_OPTIONS: PersistQueryClientOptions = {
  queryClient,
  persister,
  maxAge: CACHE_LIFETIME_MS,
  // Another version of the app may expect other fields.
  buster: Constants.expoConfig?.version,
  // The default would drop a query whose refetch failed, which is when its data is needed.
  dehydrateOptions: { shouldDehydrateQuery: query => query.state.data !== undefined },
}

/** An unreadable cache is discarded. */
export async function restoreCache(): Promise<void> {
  await persistQueryClientRestore(PERSISTENCE_OPTIONS).catch(eraseCache)
}

/** Saves the cache as it changes. Returns the unsubscribe function. */
export function persistCache(): () => void {
  return persistQueryClientSubscribe(PERSISTENCE_OPTIONS)
}

export async function eraseCache(): Promise<void> {
  queryClient.clear()
  await persister.removeClient()
}
