import type { ChannelKind } from '@recado/contracts/channels'
import { getPhoneKey } from '@recado/contracts/phone-key'
import { customerIdentities, customers } from '@recado/db/schema'
import { and, eq, isNull, notExists, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { definePreparedQuery, getOnlyRow } from '../../infrastructure/queries.ts'
import { acquireAdvisoryLock } from '../../infrastructure/transactions.ts'
import type { ChannelContact } from '../../integrations/meta/channel-events.ts'
import { CUSTOMER_MERGE_QUEUE } from './queues.ts'
import { restoreOptOuts } from './retained-opt-outs.ts'

export const IDENTITY_CONDITION = and(
  eq(customerIdentities.businessId, sql.placeholder('businessId')),
  eq(customerIdentities.channelKind, sql.placeholder('channelKind')),
  sql`${customerIdentities.externalId} = any(${sql.placeholder('externalIds')})`,
)

const getIdentitiesQuery = definePreparedQuery(database => database
  .select({ customerId: customerIdentities.customerId })
  .from(customerIdentities)
  .where(IDENTITY_CONDITION)
  .orderBy(sql`array_position(${sql.placeholder('externalIds')}, ${customerIdentities.externalId})`)
  .prepare('find_customer_identities'))

/** Returns the existing customer when one has another written form of the contact's phone. */
async function upsertCustomer(context: ServerContext, businessId: string, { displayName, phone }: ChannelContact): Promise<string> {
  const phoneKey = phone && getPhoneKey(phone)
  const rows = await context.database
    .insert(customers)
    .values({ businessId, displayName: displayName ?? '', phone, phoneKey, createdAt: context.clock.now() })
    .onConflictDoUpdate({ target: [customers.businessId, customers.phoneKey], set: { phoneKey } })
    .returning({ id: customers.id, phoneKey: customers.phoneKey })
  await restoreOptOuts(context, businessId, rows)
  return getOnlyRow(rows).id
}

/** Does nothing when a customer of the business already has the phone in any written form. */
export async function assignPhone(
  context: ServerContext,
  businessId: string,
  customerId: string,
  { phone, shouldReplace }: { phone: string, shouldReplace: boolean },
): Promise<void> {
  const phoneKey = getPhoneKey(phone)
  const phoneOwners = context.database
    .select({ id: customers.id })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), eq(customers.phoneKey, phoneKey)))
  const rows = await context.database
    .update(customers)
    .set({ phone, phoneKey })
    .where(and(eq(customers.id, customerId), notExists(phoneOwners), shouldReplace ? undefined : isNull(customers.phone)))
    .returning({ id: customers.id, phoneKey: customers.phoneKey })
  await restoreOptOuts(context, businessId, rows)
}

/** The channel has shown that every one of `matches` is the person behind `customerId`. */
async function enqueueMerges(context: ServerContext, businessId: string, customerId: string, matches: { customerId: string }[]): Promise<void> {
  for (const { customerId: duplicateId } of matches) {
    if (duplicateId !== customerId) {
      await enqueueJob(context, CUSTOMER_MERGE_QUEUE, { businessId, customerId, duplicateId })
    }
  }
}

async function listPhoneOwners(context: ServerContext, businessId: string, phone: string): Promise<{ customerId: string }[]> {
  return context.database
    .select({ customerId: customers.id })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), eq(customers.phoneKey, getPhoneKey(phone))))
}

/** Finds or creates the customer behind a channel contact, and records any id or phone that is new. Among several, the most stable id decides. */
export async function resolveCustomerId(
  transactionContext: ServerContext,
  businessId: string,
  channelKind: ChannelKind,
  contact: ChannelContact,
): Promise<string> {
  const parameters = { businessId, channelKind, externalIds: contact.externalIds }
  const identities = await getIdentitiesQuery(transactionContext.database).execute(parameters)
  if (identities[0] && identities.length === contact.externalIds.length) {
    await enqueueMerges(transactionContext, businessId, identities[0].customerId, identities)
    return identities[0].customerId
  }

  // Concurrent first messages of one contact must not each create a customer.
  for (const externalId of contact.externalIds) {
    await acquireAdvisoryLock(transactionContext, `customer-identity:${businessId}:${externalId}`)
  }
  const [identity] = await getIdentitiesQuery(transactionContext.database).execute(parameters)
  const customerId = identity?.customerId ?? await upsertCustomer(transactionContext, businessId, contact)
  await transactionContext.database
    .insert(customerIdentities)
    .values(contact.externalIds.map(externalId => ({ businessId, channelKind, externalId, customerId })))
    .onConflictDoNothing()
  await enqueueMerges(transactionContext, businessId, customerId, identities)
  if (identity && contact.phone) {
    await assignPhone(transactionContext, businessId, customerId, { phone: contact.phone, shouldReplace: false })
    await enqueueMerges(transactionContext, businessId, customerId, await listPhoneOwners(transactionContext, businessId, contact.phone))
  }
  return customerId
}
