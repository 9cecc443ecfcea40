import type { PlanStatus } from '@recado/contracts/billing'
import { multiplyAmount } from '@recado/contracts/money'
import { planPurchases } from '@recado/db/schema'
import { and, desc, eq, gt } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { savePlanChanges } from '../businesses/plan.ts'
import { getChannel } from '../channels/channels.ts'
import { hasPermanentPro, listActiveChannels } from './change-plan.ts'
import { findOperatorAccount, getOperatorEmail } from './operator-account.ts'

const MAX_LISTED_PURCHASE_COUNT = 24

async function listPaidPurchases(context: ServerContext, businessId: string): Promise<PlanStatus['purchases']> {
  const rows = await context.database
    .select()
    .from(planPurchases)
    .where(and(eq(planPurchases.businessId, businessId), gt(planPurchases.monthCount, 0)))
    .orderBy(desc(planPurchases.createdAt))
    .limit(MAX_LISTED_PURCHASE_COUNT)
  return rows.map(({ id, amount, currency, monthCount, createdAt }) => ({
    id,
    amount: multiplyAmount(amount, monthCount),
    currency,
    createdAt: createdAt.toISOString(),
  }))
}

export async function getPlanStatus(context: ServerContext, businessId: string): Promise<PlanStatus> {
  const business = await getBusiness(context, businessId)
  const account = findOperatorAccount(context)
  const activeChannels = await listActiveChannels(context, business)
  return {
    plan: business.plan,
    expiresAt: business.planExpiresAt?.toISOString() ?? null,
    offer: account && !hasPermanentPro(business) ? { amount: account.amount, currency: account.currency, provider: account.provider } : null,
    operatorEmail: getOperatorEmail(context.config),
    activeChannels,
    keptChannelId: activeChannels[0]?.id ?? null,
    purchases: await listPaidPurchases(context, businessId),
  }
}

export async function saveKeptChannel(context: ServerContext, businessId: string, keptChannelId: string): Promise<PlanStatus> {
  const channel = await getChannel(context, businessId, keptChannelId)
  if (channel.status === 'disconnected') {
    throw new ApiError('channel_not_connected', `keptChannelId ${keptChannelId} is disconnected`)
  }
  await savePlanChanges(context, businessId, { keptChannelId })
  return getPlanStatus(context, businessId)
}
