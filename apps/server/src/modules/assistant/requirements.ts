import type { AssistantRequirement, MissingRequirements } from '@recado/contracts/assistant-profile'
import { hasShifts } from '@recado/contracts/business-hours'
import type { BusinessRow } from '@recado/db/schema'
import { items } from '@recado/db/schema'
import { and, eq, isNotNull } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessHours } from '../agenda/business-hours.ts'
import { listPaymentProviders } from '../payments/payment-accounts.ts'

/** What the business must still set up before the assistant can book every service and take orders. */
export async function getMissingRequirements(context: ServerContext, { id, currency }: BusinessRow): Promise<MissingRequirements> {
  const itemTypes = await context.database
    .selectDistinct({
      isBookable: isNotNull(items.durationMin).mapWith(Boolean),
      isPrepaid: items.isPrepaid,
      isOnline: items.isOnline,
      hasVideoLink: isNotNull(items.videoLink).mapWith(Boolean),
    })
    .from(items)
    .where(and(eq(items.businessId, id), eq(items.active, true), eq(items.currency, currency)))
  const { items: providers } = await listPaymentProviders(context, id)
  const hasProvider = providers.some(provider => provider.isConnected)

  const booking: AssistantRequirement[] = []
  if (!hasShifts(await getBusinessHours(context, id))) {
    booking.push('hours')
  }
  if (!itemTypes.some(type => type.isBookable)) {
    booking.push('service')
  }
  if (!hasProvider && itemTypes.some(type => type.isBookable && type.isPrepaid)) {
    booking.push('paymentProvider')
  }
  if (itemTypes.some(type => type.isBookable && type.isOnline && !type.hasVideoLink)) {
    booking.push('videoLink')
  }

  const orders: AssistantRequirement[] = []
  if (itemTypes.every(type => type.isBookable)) {
    orders.push('product')
  }
  if (!hasProvider) {
    orders.push('paymentProvider')
  }
  return { booking, orders }
}
