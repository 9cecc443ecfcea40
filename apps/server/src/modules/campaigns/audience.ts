import type { Audience, CampaignPreview, ExclusionReason } from '@recado/contracts/campaigns'
import { EXCLUSION_REASONS } from '@recado/contracts/campaigns'
import { conversations, customers } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, arrayOverlaps, eq, inArray, isNotNull, isNull, not, or } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { CUSTOMER_SUMMARY_COLUMNS } from '../customers/customer-serialization.ts'
import { OPTED_OUT_CONDITION } from '../customers/customer-tags.ts'

const EXCLUSION_SAMPLE_SIZE = 20

const EXCLUSION_CONDITIONS: Record<ExclusionReason, SQL | undefined> = {
  opted_out: OPTED_OUT_CONDITION,
  no_phone: and(isNull(customers.phone), not(OPTED_OUT_CONDITION)),
}

function buildAudienceCondition({ database }: ServerContext, businessId: string, { tags, categories }: Audience): SQL | undefined {
  const categorizedIds = database
    .select({ id: conversations.customerId })
    .from(conversations)
    .where(and(eq(conversations.businessId, businessId), inArray(conversations.category, categories)))
  return and(
    eq(customers.businessId, businessId),
    isNull(customers.erasedAt),
    or(tags.length > 0 ? arrayOverlaps(customers.tags, tags) : undefined, categories.length > 0 ? inArray(customers.id, categorizedIds) : undefined),
  )
}

/** Matches the customers of the audience who can receive a campaign. */
export function buildRecipientCondition(context: ServerContext, businessId: string, audience: Audience): SQL | undefined {
  return and(buildAudienceCondition(context, businessId, audience), isNotNull(customers.phone), not(OPTED_OUT_CONDITION))
}

export async function listExclusions(context: ServerContext, businessId: string, audience: Audience): Promise<CampaignPreview['exclusions']> {
  const exclusions = await Promise.all(EXCLUSION_REASONS.map(async (reason) => {
    const condition = and(buildAudienceCondition(context, businessId, audience), EXCLUSION_CONDITIONS[reason])
    return {
      reason,
      count: await context.database.$count(customers, condition),
      customers: await context.database
        .select(CUSTOMER_SUMMARY_COLUMNS)
        .from(customers)
        .where(condition)
        .orderBy(customers.searchText)
        .limit(EXCLUSION_SAMPLE_SIZE),
    }
  }))
  return exclusions.filter(exclusion => exclusion.count > 0)
}
