import { Image } from 'expo-image'

import type { DeviceServices } from '@/device/device-services'
import { eraseCache, persistCache, restoreCache } from '@/lib/persisted-cache'
import { setSessionToken, useSessionStore } from '@/lib/session-store'

/** An unreadable token, as after restoring a backup to another phone, leads to Sign in. */
export async function restoreSession({ tokenStore }: DeviceServices): Promise<void> {
  const token = await tokenStore.readToken().catch(() => null)
  await (token ? restoreCache() : eraseCache())
  setSessionToken(token)
}

async function eraseSessionData({ tokenStore, notifications }: DeviceServices): Promise<void> {
  await Promise.all([tokenStore.deleteToken(), eraseCache(), notifications.cancelAllNotifications(), Image.clearDiskCache()])
}

/** Stores the token and cache of each session, and erases them when it ends. Returns the unsubscribe function. */
export function persistSession(services: DeviceServices): () => void {
  let stopPersistingCache: (() => void) | undefined
  const unsubscribeFromSession = useSessionStore.subscribe(({ token }, previousState) => {
    if (token === previousState.token) {
      return
    }
    if (token) {
      // Saving starts only now, so that it cannot overwrite the stored cache before it is restored.
      stopPersistingCache ??= persistCache()
      void services.tokenStore.saveToken(token)
    }
    else {
      void eraseSessionData(services)
    }
  })
  return () => {
    unsubscribeFromSession()
    stopPersistingCache?.()
  }
}
