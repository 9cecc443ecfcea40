import type { Customer } from '@recado/contracts/customers'
import type { CustomerRow } from '@recado/db/schema'
import { customers } from '@recado/db/schema'
import { getTableColumns, sql } from 'drizzle-orm'

export type CustomerWithIdentities = CustomerRow & Pick<Customer, 'externalIds'>

/** The selection that `serializeCustomer` expects. */
export const CUSTOMER_COLUMNS = {
  ...getTableColumns(customers),
  externalIds: sql<Customer['externalIds']>`(
    select coalesce(jsonb_object_agg(channel_kind, external_id), '{}')
    from customer_identities where customer_id = customers.id
  )`,
}

export const CUSTOMER_SUMMARY_COLUMNS = { id: customers.id, displayName: customers.displayName, phone: customers.phone }

export function serializeCustomer(row: CustomerWithIdentities): Customer {
  return {
    id: row.id,
    businessId: row.businessId,
    displayName: row.displayName,
    phone: row.phone,
    email: row.email,
    externalIds: row.externalIds,
    tags: row.tags,
    data: row.data,
    totalPaid: row.totalPaid,
    lastContactAt: row.lastContactAt?.toISOString() ?? null,
    rowVersion: row.rowVersion,
  }
}
