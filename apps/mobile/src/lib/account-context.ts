import type { Business, Member } from '@recado/contracts/businesses'
import type { Permission } from '@recado/contracts/permissions'
import { hasPermission } from '@recado/contracts/permissions'
import { createContext, use } from 'react'

import { useSessionStore } from './session-store'

interface MemberAccount {
  member: Member
  business: Business
}

export const AccountContext = createContext<MemberAccount | null>(null)

export function useAccount(): MemberAccount {
  const account = use(AccountContext)
  if (!account) {
    throw new Error('useAccount was called outside the member layout')
  }
  return account
}

/** Returns a predicate, for filtering a list of actions. */
export function usePermissionCheck(): (permission: Permission) => boolean {
  const { member } = useAccount()
  const deniedPermissions = useSessionStore(state => state.deniedPermissions)
  return permission => hasPermission(member.role, permission) && !deniedPermissions.includes(permission)
}

export function usePermission(permission: Permission): boolean {
  const isPermitted = usePermissionCheck()
  return isPermitted(permission)
}
