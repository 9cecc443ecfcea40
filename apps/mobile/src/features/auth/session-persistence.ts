import type { TokenStore } from '@/device/device-services'
import { queryClient } from '@/lib/query-client'
import { setSessionToken, useSessionStore } from '@/lib/session-store'

/** An unreadable token, as after restoring a backup to another phone, leads to Sign in. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  setSessionToken(await tokenStore.readToken().catch(() => null))
}

/** Stores each new token, and erases the token and the cached data when the session ends. Returns the unsubscribe function. */
export function persistSession(tokenStore: TokenStore): () => void {
  return useSessionStore.subscribe(({ token }, previousState) => {
    if (token === previousState.token) {
      return
    }
    if (token) {
      void tokenStore.saveToken(token)
    }
    else {
      void tokenStore.deleteToken()
      queryClient.clear()
    }
  })
}
