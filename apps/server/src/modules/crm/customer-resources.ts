import type { ResourceName } from '@recado/contracts/realtime'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'

const CUSTOMER_RESOURCES: ResourceName[] = ['customers', 'conversations', 'messages', 'inbox-summary', 'events', 'orders', 'payment-links']
const OWNER_RESOURCES: ResourceName[] = ['campaigns', 'dashboard', 'knowledge']

/** Makes the apps refetch everything that can show a customer or their messages. */
export function invalidateCustomerResources(context: ServerContext, businessId: string): void {
  for (const resource of CUSTOMER_RESOURCES) {
    invalidateResource(context, getBusinessRoom(businessId), resource)
  }
  for (const resource of OWNER_RESOURCES) {
    invalidateResource(context, getOwnerRoom(businessId), resource)
  }
}
