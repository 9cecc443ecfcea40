import type { ChannelKind } from '@recado/contracts/channels'
import { getPhoneKey } from '@recado/contracts/phone-key'
import { customerIdentities, customers } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery, getOnlyRow } from '../../infrastructure/queries.ts'
import { acquireAdvisoryLock } from '../../infrastructure/transactions.ts'
import type { ChannelContact } from '../../integrations/meta/channel-events.ts'

const getIdentitiesQuery = definePreparedQuery(database => database
  .select({ customerId: customerIdentities.customerId })
  .from(customerIdentities)
  .where(and(
    eq(customerIdentities.businessId, sql.placeholder('businessId')),
    eq(customerIdentities.channelKind, sql.placeholder('channelKind')),
    sql`${customerIdentities.externalId} = any(${sql.placeholder('externalIds')})`,
  ))
  .orderBy(sql`array_position(${sql.placeholder('externalIds')}, ${customerIdentities.externalId})`)
  .prepare('find_customer_identities'))

const getContactUpdateQuery = definePreparedQuery(database => database
  .update(customers)
  .set({ lastContactAt: sql`greatest(${customers.lastContactAt}, ${sql.placeholder('contactedAt')})` })
  .where(eq(customers.id, sql.placeholder('customerId')))
  .prepare('record_customer_contact'))

/** Returns the existing customer when one has another written form of the contact's phone. */
async function upsertCustomer(context: ServerContext, businessId: string, { displayName, phone }: ChannelContact): Promise<string> {
  const phoneKey = phone && getPhoneKey(phone)
  const rows = await context.database
    .insert(customers)
    .values({ businessId, displayName: displayName ?? '', phone, phoneKey, createdAt: context.clock.now() })
    .onConflictDoUpdate({ target: [customers.businessId, customers.phoneKey], set: { phoneKey } })
    .returning({ id: customers.id })
  return getOnlyRow(rows).id
}

/** Finds or creates the customer behind a channel contact, and records any id that is new. */
export async function resolveCustomerId(
  transactionContext: ServerContext,
  businessId: string,
  channelKind: ChannelKind,
  contact: ChannelContact,
): Promise<string> {
  const parameters = { businessId, channelKind, externalIds: contact.externalIds }
  const identities = await getIdentitiesQuery(transactionContext.database).execute(parameters)
  if (identities[0] && identities.length === contact.externalIds.length) {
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
  return customerId
}

export async function recordCustomerContact(context: ServerContext, customerId: string, contactedAt: Date): Promise<void> {
  await getContactUpdateQuery(context.database).execute({ customerId, contactedAt })
}
