import type { Page } from '@recado/contracts/common'
import type { Customer, CustomerQuery } from '@recado/contracts/customers'
import type { CustomerRow } from '@recado/db/schema'
import { customers } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, arrayContains, eq, isNull, sql } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { buildCustomerSearchCondition } from './customer-search.ts'
import { CUSTOMER_COLUMNS, serializeCustomer } from './customer-serialization.ts'

// `searchText` starts with the normalized name, so this order ignores case and accents.
const NAME_KEYSET: Keyset<CustomerRow> = {
  columns: [customers.searchText, customers.id],
  direction: 'asc',
  getValues: customer => [customer.searchText, customer.id],
}

export function buildCustomerIdCondition(businessId: string, customerId: string): SQL | undefined {
  return and(eq(customers.businessId, businessId), eq(customers.id, customerId))
}

export function buildActiveCustomerCondition(businessId: string, customerId: string): SQL | undefined {
  return and(buildCustomerIdCondition(businessId, customerId), isNull(customers.erasedAt))
}

/**
 * The first lock of every transaction that changes a customer's conversations, links, orders or events.
 * It serializes those transactions, so they can update these rows in any order. It also locks an erased customer.
 */
export async function lockCustomer(transactionContext: ServerContext, businessId: string, customerId: string): Promise<CustomerRow> {
  const rows = await transactionContext.database.select().from(customers).where(buildCustomerIdCondition(businessId, customerId)).for('no key update')
  return requireRow(rows, 'Customer', customerId)
}

/** For a transaction that adds or edits rows of the customer, which an erased customer must not get. */
export async function lockActiveCustomer(transactionContext: ServerContext, businessId: string, customerId: string): Promise<void> {
  const { erasedAt } = await lockCustomer(transactionContext, businessId, customerId)
  if (erasedAt) {
    throw new ApiError('not_found', `Customer ${customerId} was erased`)
  }
}

/** `for update` also blocks the insertion of rows that reference the customer. */
export async function lockCustomerExclusively(transactionContext: ServerContext, businessId: string, customerId: string): Promise<CustomerRow> {
  const rows = await transactionContext.database.select().from(customers).where(buildActiveCustomerCondition(businessId, customerId)).for('update')
  return requireRow(rows, 'Customer', customerId)
}

export async function getCustomer(context: ServerContext, businessId: string, customerId: string): Promise<Customer> {
  const rows = await context.database.select(CUSTOMER_COLUMNS).from(customers).where(buildActiveCustomerCondition(businessId, customerId))
  return serializeCustomer(requireRow(rows, 'Customer', customerId))
}

export async function listCustomers(context: ServerContext, businessId: string, query: CustomerQuery): Promise<Page<Customer>> {
  // Selecting ids alone lets a search skip the other names in the index, without reading their rows.
  const pageIds = context.database
    .select({ id: customers.id })
    .from(customers)
    .where(and(
      eq(customers.businessId, businessId),
      isNull(customers.erasedAt),
      query.search ? buildCustomerSearchCondition(businessId, query.search) : undefined,
      query.tag ? arrayContains(customers.tags, [query.tag]) : undefined,
      buildCursorCondition(NAME_KEYSET, query.cursor),
    ))
    .orderBy(...buildSortOrder(NAME_KEYSET))
    .limit(query.limit + 1)
  // With `in`, the planner scans the whole table for a page of an export.
  const pageCondition = sql`${customers.id} = any(array${pageIds})`
  const rows = await context.database.select(CUSTOMER_COLUMNS).from(customers).where(pageCondition).orderBy(...buildSortOrder(NAME_KEYSET))
  return buildPage(NAME_KEYSET, rows, query.limit, serializeCustomer)
}
