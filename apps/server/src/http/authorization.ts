import type { Permission } from '@recado/contracts/permissions'
import { hasPermission } from '@recado/contracts/permissions'
import type { MiddlewareHandler } from 'hono'

import { ApiError } from './errors.ts'
import type { RouterEnvironment } from './router.ts'
import { BEARER_SECURITY } from './router.ts'

interface RouteGuard {
  'security': typeof BEARER_SECURITY
  'x-permission': Permission
  'middleware': MiddlewareHandler<RouterEnvironment>
}

/** Spread into a route definition. It enforces the permission, documents it and sets `c.var.member`. */
export function requirePermission(permission: Permission): RouteGuard {
  return {
    'security': BEARER_SECURITY,
    'x-permission': permission,
    'middleware': async (c, next) => {
      const { member } = c.var.user
      if (!member) {
        throw new ApiError('business_required', 'The user has not created or joined a business')
      }
      if (!hasPermission(member.role, permission)) {
        throw new ApiError('forbidden', `Role ${member.role} lacks permission ${permission}`, { permission })
      }
      c.set('member', member)
      await next()
    },
  }
}
