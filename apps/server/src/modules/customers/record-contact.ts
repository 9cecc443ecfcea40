import type { ChannelKind } from '@recado/contracts/channels'
import { customerIdentities, customers } from '@recado/db/schema'
import { and, count, eq, isNull, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery, getOnlyRow } from '../../infrastructure/queries.ts'
import type { ChannelContact } from '../../integrations/meta/channel-events.ts'
import type { CustomerWithIdentities } from './customer-serialization.ts'
import { CUSTOMER_COLUMNS } from './customer-serialization.ts'
import { IDENTITY_CONDITION, resolveCustomerId } from './resolve-customer.ts'

/** With a null `customerId`, it updates the customer who has every one of `externalIds`. */
const getContactUpdateQuery = definePreparedQuery((database) => {
  const knownCustomerId = database
    .select({ customerId: customerIdentities.customerId })
    .from(customerIdentities)
    .where(IDENTITY_CONDITION)
    .groupBy(customerIdentities.customerId)
    .having(eq(count(), sql`cardinality(${sql.placeholder('externalIds')}::text[])`))
  return database
    .update(customers)
    .set({
      lastContactAt: sql`greatest(${customers.lastContactAt}, ${sql.placeholder('contactedAt')})`,
      // The profile name fills an empty name only, so it never replaces one that a member has saved.
      displayName: sql`coalesce(nullif(${customers.displayName}, ''), ${sql.placeholder('displayName')}, '')`,
    })
    .where(and(eq(customers.id, sql`coalesce(${sql.placeholder('customerId')}, ${knownCustomerId})`), isNull(customers.erasedAt)))
    .returning(CUSTOMER_COLUMNS)
    .prepare('record_customer_contact')
})

/** Records that `contact` wrote, and returns the customer. A known contact takes one statement. */
export async function recordCustomerContact(
  transactionContext: ServerContext,
  { businessId, kind: channelKind }: { businessId: string, kind: ChannelKind },
  contact: ChannelContact,
  contactedAt: Date,
): Promise<CustomerWithIdentities> {
  const query = getContactUpdateQuery(transactionContext.database)
  const parameters = { businessId, channelKind, externalIds: contact.externalIds, displayName: contact.displayName, contactedAt }
  const [knownCustomer] = await query.execute({ ...parameters, customerId: null })
  if (knownCustomer) {
    return knownCustomer
  }
  const customerId = await resolveCustomerId(transactionContext, businessId, channelKind, contact)
  // After a concurrent erasure no row matches, so the webhook fails and its retry creates a new customer.
  return getOnlyRow(await query.execute({ ...parameters, customerId }))
}

export async function fillCustomerName(context: ServerContext, customerId: string, displayName: string): Promise<void> {
  await context.database.update(customers).set({ displayName }).where(and(eq(customers.id, customerId), eq(customers.displayName, '')))
}
