import { campaignRecipients } from '@recado/db/schema'
import { and, eq, inArray, isNull } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { CustomerMerge } from '../customers/queues.ts'

/** A campaign lists a customer once. Where it has both records, the row that has a message remains. */
export async function reassignRecipients({ database }: ServerContext, { businessId, customerId, duplicateId }: CustomerMerge): Promise<void> {
  const { campaignId } = campaignRecipients
  const isCustomer = and(eq(campaignRecipients.businessId, businessId), eq(campaignRecipients.customerId, customerId))
  const isDuplicate = and(eq(campaignRecipients.businessId, businessId), eq(campaignRecipients.customerId, duplicateId))
  const customerCampaigns = database.select({ campaignId }).from(campaignRecipients).where(isCustomer)
  const duplicateCampaigns = database.select({ campaignId }).from(campaignRecipients).where(isDuplicate)

  await database.delete(campaignRecipients).where(and(isCustomer, isNull(campaignRecipients.messageId), inArray(campaignId, duplicateCampaigns)))
  await database.delete(campaignRecipients).where(and(isDuplicate, inArray(campaignId, customerCampaigns)))
  await database.update(campaignRecipients).set({ customerId }).where(isDuplicate)
}

export async function deleteCustomerRecipients({ database }: ServerContext, businessId: string, customerId: string): Promise<void> {
  await database.delete(campaignRecipients).where(and(eq(campaignRecipients.businessId, businessId), eq(campaignRecipients.customerId, customerId)))
}
