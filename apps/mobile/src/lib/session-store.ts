import { create } from 'zustand'

interface SessionState {
  /** False until the stored token has been read. */
  isRestored: boolean
  token: string | null
  /** Permissions that the server refused with 403 during this session. */
  deniedPermissions: unknown[]
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, token: null, deniedPermissions: [] }))

export function setSessionToken(token: string | null): void {
  useSessionStore.setState({ isRestored: true, token, deniedPermissions: [] })
}

export function denyPermission(permission: unknown): void {
  useSessionStore.setState(state => ({ deniedPermissions: [...state.deniedPermissions, permission] }))
}
