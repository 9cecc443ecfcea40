import type { Page } from '@recado/contracts/common'
import type { CustomerTag } from '@recado/contracts/customer-tags'
import { OPT_OUT_TAG } from '@recado/contracts/customer-tags'
import { customers } from '@recado/db/schema'
import { and, arrayContains, count, desc, eq, not, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { buildCustomerIdCondition } from './customers.ts'

const MAX_LISTED_TAG_COUNT = 200

export const OPTED_OUT_CONDITION = arrayContains(customers.tags, [OPT_OUT_TAG])

/** Most used first. */
export async function listCustomerTags(context: ServerContext, businessId: string): Promise<Page<CustomerTag>> {
  const items = await context.database
    .select({ tag: sql<string>`tag`, customerCount: count() })
    .from(sql`${customers}, unnest(${customers.tags}) as tag`)
    .where(eq(customers.businessId, businessId))
    .groupBy(sql`tag`)
    .orderBy(desc(count()), sql`tag`)
    .limit(MAX_LISTED_TAG_COUNT)
  return { items, nextCursor: null }
}

/** Returns false when the customer had already opted out. */
export async function addOptOutTag(context: ServerContext, businessId: string, customerId: string): Promise<boolean> {
  const updatedRows = await context.database
    .update(customers)
    .set({ tags: sql`array_append(${customers.tags}, ${OPT_OUT_TAG})` })
    .where(and(buildCustomerIdCondition(businessId, customerId), not(OPTED_OUT_CONDITION)))
    .returning({ id: customers.id })
  invalidateResource(context, getBusinessRoom(businessId), 'customers')
  return updatedRows.length > 0
}
