import type { Permission } from '@recado/contracts/permissions'
import { hasPermission } from '@recado/contracts/permissions'
import type { MemberRow } from '@recado/db/schema'
import type { MiddlewareHandler } from 'hono'

import { ApiError } from './errors.ts'
import type { AuthenticatedUser, RouterEnvironment } from './router.ts'
import { BEARER_SECURITY } from './router.ts'

interface RouteGuard {
  'security': typeof BEARER_SECURITY
  'x-permission': Permission
  'middleware': MiddlewareHandler<RouterEnvironment>
}

export function requireMember({ member }: AuthenticatedUser): MemberRow {
  if (!member) {
    throw new ApiError('business_required', 'The user has not created or joined a business')
  }
  return member
}

/** Spread into a route definition. It enforces the permission, documents it and sets `c.var.member`. */
export function requirePermission(permission: Permission): RouteGuard {
  return {
    'security': BEARER_SECURITY,
    'x-permission': permission,
    'middleware': async (c, next) => {
      const member = requireMember(c.var.user)
      if (!hasPermission(member.role, permission)) {
        throw new ApiError('forbidden', `Role ${member.role} lacks permission ${permission}`, { permission })
      }
      c.set('member', member)
      await next()
    },
  }
}
