import { paymentLinks } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { CustomerMerge } from '../customers/queues.ts'
import { cancelOpenLink } from './update-link.ts'

export async function reassignPaymentLinks(transactionContext: ServerContext, { businessId, customerId, duplicateId }: CustomerMerge): Promise<void> {
  await transactionContext.database
    .update(paymentLinks)
    .set({ customerId })
    .where(and(eq(paymentLinks.businessId, businessId), eq(paymentLinks.customerId, duplicateId)))
}

/** Without `customerId`, cancels the open links of every customer. Their orders and events are unchanged. */
export async function cancelOpenLinks(transactionContext: ServerContext, businessId: string, customerId?: string): Promise<void> {
  const openLinks = await transactionContext.database
    .select({ id: paymentLinks.id })
    .from(paymentLinks)
    .where(and(eq(paymentLinks.businessId, businessId), eq(paymentLinks.status, 'created'), customerId ? eq(paymentLinks.customerId, customerId) : undefined))
    .orderBy(paymentLinks.customerId)
  for (const { id } of openLinks) {
    await cancelOpenLink(transactionContext, businessId, id)
  }
}

/** Replaces the free text of the customer's links, and returns their ids. */
export async function anonymizePaymentLinks(transactionContext: ServerContext, businessId: string, customerId: string, description: string): Promise<string[]> {
  const rows = await transactionContext.database
    .update(paymentLinks)
    .set({ description, idempotencyKey: null })
    .where(and(eq(paymentLinks.businessId, businessId), eq(paymentLinks.customerId, customerId)))
    .returning({ id: paymentLinks.id })
  return rows.map(row => row.id)
}
