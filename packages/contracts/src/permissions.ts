export const ROLES = ['owner', 'agent'] as const
export type Role = typeof ROLES[number]

const OWNER_ONLY: readonly Role[] = ['owner']
const ALL_MEMBERS: readonly Role[] = ROLES

/** The server guards each route with one of these permissions, and the app hides what a role lacks. */
const ROLES_BY_PERMISSION = {
  'profile.manage': ALL_MEMBERS,
  'conversations.manage': ALL_MEMBERS,
  'customers.manage': ALL_MEMBERS,
  'agenda.manage': ALL_MEMBERS,
  'catalog.read': ALL_MEMBERS,
  'orders.read': ALL_MEMBERS,
  'paymentLinks.manage': ALL_MEMBERS,
  'templates.send': ALL_MEMBERS,
  'media.use': ALL_MEMBERS,
  'account.delete': OWNER_ONLY,
  'assistant.manage': OWNER_ONLY,
  'business.manage': OWNER_ONLY,
  'campaigns.manage': OWNER_ONLY,
  'catalog.manage': OWNER_ONLY,
  'channels.manage': OWNER_ONLY,
  'crm.manage': OWNER_ONLY,
  'orders.manage': OWNER_ONLY,
  'paymentProviders.manage': OWNER_ONLY,
  'plan.manage': OWNER_ONLY,
  'team.manage': OWNER_ONLY,
  'templates.manage': OWNER_ONLY,
  'transactions.manage': OWNER_ONLY,
}
export type Permission = keyof typeof ROLES_BY_PERMISSION

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role)
}
