import type { AgendaEvent } from '@recado/contracts/events'

import type { ServerContext } from '../../infrastructure/context.ts'
import { acquireAdvisoryLock } from '../../infrastructure/transactions.ts'
import { lockActiveCustomer } from '../customers/customers.ts'
import { getEvent } from './events.ts'

type OptionalId = string | null | undefined

/** Serializes the changes to a business's events. The customers are locked first, as in every transaction that changes a link. */
export async function lockAgenda(transactionContext: ServerContext, businessId: string, customerIds: OptionalId[]): Promise<void> {
  for (const customerId of customerIds.toSorted()) {
    if (customerId) {
      await lockActiveCustomer(transactionContext, businessId, customerId)
    }
  }
  await acquireAdvisoryLock(transactionContext, `agenda:${businessId}`)
}

/** Returns the event as it is under the lock. */
export async function lockEvent(transactionContext: ServerContext, businessId: string, eventId: string, newCustomerId?: OptionalId): Promise<AgendaEvent> {
  const { customerId } = await getEvent(transactionContext, businessId, eventId)
  await lockAgenda(transactionContext, businessId, [customerId, newCustomerId])
  return getEvent(transactionContext, businessId, eventId)
}
