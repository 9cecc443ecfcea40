import { customerIdentities, customers } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { buildCustomerIdCondition, lockCustomerExclusively } from './customers.ts'
import { retainOptOut } from './retained-opt-outs.ts'

/** The row remains for the sales that refer to it, under `displayName`. A later message from the person creates a new customer. */
export async function anonymizeCustomer(transactionContext: ServerContext, businessId: string, customerId: string, displayName: string): Promise<void> {
  const { database, clock } = transactionContext
  await retainOptOut(transactionContext, await lockCustomerExclusively(transactionContext, businessId, customerId))
  await database.delete(customerIdentities).where(eq(customerIdentities.customerId, customerId))
  await database
    .update(customers)
    .set({ displayName, phone: null, phoneKey: null, email: null, tags: [], data: {}, lastContactAt: null, erasedAt: clock.now() })
    .where(buildCustomerIdCondition(businessId, customerId))
}
