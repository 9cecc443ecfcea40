import { getCustomerSearchTerm } from '@recado/contracts/customer-search'
import { customers } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq } from 'drizzle-orm'

import { containsSearchTerm } from '../../infrastructure/queries.ts'

/** Matches part of a name, ignoring case and accents, or part of a phone, ignoring its punctuation. */
export function buildCustomerSearchCondition(businessId: string, search: string): SQL | undefined {
  return and(eq(customers.businessId, businessId), containsSearchTerm(customers.searchText, getCustomerSearchTerm(search)))
}
