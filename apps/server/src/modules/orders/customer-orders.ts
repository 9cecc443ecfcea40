import { orders } from '@recado/db/schema'
import { and, eq, inArray } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { CustomerMerge } from '../customers/queues.ts'
import { changeOrderStatus } from './order-status.ts'

export async function reassignOrders(transactionContext: ServerContext, { businessId, customerId, duplicateId }: CustomerMerge): Promise<void> {
  await transactionContext.database.update(orders).set({ customerId }).where(and(eq(orders.businessId, businessId), eq(orders.customerId, duplicateId)))
}

/** Cancelling returns the stock that the orders hold. */
export async function cancelUnpaidOrders(transactionContext: ServerContext, businessId: string, customerId: string): Promise<void> {
  const unpaidOrders = await transactionContext.database
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.businessId, businessId), eq(orders.customerId, customerId), inArray(orders.status, ['new', 'awaiting_payment'])))
  for (const { id } of unpaidOrders) {
    await changeOrderStatus(transactionContext, businessId, id, 'cancelled')
  }
}
