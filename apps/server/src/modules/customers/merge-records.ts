import type { Locale } from '@recado/contracts/businesses'
import { sumAmounts } from '@recado/contracts/money'
import type { CustomerRow } from '@recado/db/schema'
import { customerIdentities, customers } from '@recado/db/schema'
import { eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { buildCustomerIdCondition, lockCustomerExclusively } from './customers.ts'
import type { CustomerMerge } from './queues.ts'
import { retainOptOut } from './retained-opt-outs.ts'

const CONTACT_FIELDS = ['displayName', 'phone', 'email'] as const

/** Keeps both values of a detail that differs, and keeps the duplicate's differing name, phone and email as details. */
function mergeDataFields(customer: CustomerRow, duplicate: CustomerRow, locale: Locale): CustomerRow['data'] {
  const addedEntries = Object.entries(duplicate.data)
  for (const field of CONTACT_FIELDS) {
    const value = duplicate[field]
    if (value && customer[field] && value !== customer[field]) {
      addedEntries.push([translateText(locale, `crm:alternateFields.${field}`), value])
    }
  }
  const valuesByLabel = new Map(Object.entries(customer.data))
  for (const [label, value] of addedEntries) {
    const distinctValues = new Set([valuesByLabel.get(label), value].filter(Boolean))
    valuesByLabel.set(label, [...distinctValues].join(' / '))
  }
  return Object.fromEntries(valuesByLabel)
}

/** The last step of a merge: deleting the duplicate cascades to any row that still refers to it. */
export async function mergeCustomerRecords(transactionContext: ServerContext, { businessId, customerId, duplicateId }: CustomerMerge): Promise<void> {
  const { database } = transactionContext
  const { locale } = await getBusiness(transactionContext, businessId)
  const customer = await lockCustomerExclusively(transactionContext, businessId, customerId)

  await database.update(customerIdentities).set({ customerId }).where(eq(customerIdentities.customerId, duplicateId))
  const duplicate = getOnlyRow(await database.delete(customers).where(buildCustomerIdCondition(businessId, duplicateId)).returning())
  if (customer.phoneKey) {
    await retainOptOut(transactionContext, duplicate)
  }
  await database
    .update(customers)
    .set({
      displayName: customer.displayName || duplicate.displayName,
      phone: customer.phone ?? duplicate.phone,
      phoneKey: customer.phoneKey ?? duplicate.phoneKey,
      email: customer.email ?? duplicate.email,
      tags: [...new Set([...customer.tags, ...duplicate.tags])],
      data: mergeDataFields(customer, duplicate, locale),
      totalPaid: sumAmounts([customer.totalPaid, duplicate.totalPaid]),
      lastContactAt: sql`greatest(${customers.lastContactAt}, ${duplicate.lastContactAt})`,
    })
    .where(buildCustomerIdCondition(businessId, customerId))
}
