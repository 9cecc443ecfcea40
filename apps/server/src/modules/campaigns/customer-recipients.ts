import { campaignRecipients } from '@recado/db/schema'
import { and, eq, inArray, isNull } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { CustomerMerge } from '../customers/queues.ts'

/** A campaign lists a customer once. Where it has both records, the row that has a message remains. */
export async function reassignRecipients({ database }: ServerContext, { businessId, customerId, duplicateId }: CustomerMerge): Promise<void> {
  const { campaignId } = campaignRecipients
  const customerCondition = and(eq(campaignRecipients.businessId, businessId), eq(campaignRecipients.customerId, customerId))
  const duplicateCondition = and(eq(campaignRecipients.businessId, businessId), eq(campaignRecipients.customerId, duplicateId))
  const customerCampaigns = database.select({ campaignId }).from(campaignRecipients).where(customerCondition)
  const duplicateCampaigns = database.select({ campaignId }).from(campaignRecipients).where(duplicateCondition)

  await database.delete(campaignRecipients).where(and(customerCondition, isNull(campaignRecipients.messageId), inArray(campaignId, duplicateCampaigns)))
  await database.delete(campaignRecipients).where(and(duplicateCondition, inArray(campaignId, customerCampaigns)))
  await database.update(campaignRecipients).set({ customerId }).where(duplicateCondition)
}

export async function deleteCustomerRecipients({ database }: ServerContext, businessId: string, customerId: string): Promise<void> {
  await database.delete(campaignRecipients).where(and(eq(campaignRecipients.businessId, businessId), eq(campaignRecipients.customerId, customerId)))
}
