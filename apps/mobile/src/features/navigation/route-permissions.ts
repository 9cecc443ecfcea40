import type { Permission } from '@recado/contracts/permissions'

/** By the route's name in its stack. Every member may open a route that is not listed. */
export const ROUTE_PERMISSIONS: Partial<Record<string, Permission>> = {
  // The member stack.
  '(modals)/assistant-profile': 'assistant.manage',
  '(modals)/business-hours': 'business.manage',
  '(modals)/business-profile': 'business.manage',
  '(modals)/campaign-editor': 'campaigns.manage',
  '(modals)/channel-credentials': 'channels.manage',
  '(modals)/customer-import': 'crm.manage',
  '(modals)/invitation-editor': 'team.manage',
  '(modals)/item-editor': 'catalog.manage',
  '(modals)/knowledge-note': 'assistant.manage',
  '(modals)/order-editor': 'orders.manage',
  '(modals)/payment-credentials': 'paymentProviders.manage',
  '(modals)/template-editor': 'templates.manage',
  'campaigns/[campaignId]': 'campaigns.manage',
  'customers/[customerId]': 'crm.manage',
  'knowledge': 'assistant.manage',
  'payment-providers': 'paymentProviders.manage',
  'plan': 'plan.manage',
  'simulator': 'assistant.manage',
  'templates/[templateId]': 'templates.manage',
  'templates/index': 'templates.manage',

  // The Settings stack.
  'channels': 'channels.manage',
  'dashboard': 'plan.manage',
  'delete-account': 'account.delete',
  'team': 'team.manage',
  'transactions': 'transactions.manage',
}
