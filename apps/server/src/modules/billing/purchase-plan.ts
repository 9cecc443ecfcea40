import { randomUUID } from 'node:crypto'

import type { PlanCheckout } from '@recado/contracts/billing'
import { planPurchases } from '@recado/db/schema'
import { addHours } from 'date-fns/addHours'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { rethrowProviderError } from '../payments/provider-errors.ts'
import { hasPermanentPro } from './change-plan.ts'
import { findOperatorAccount } from './operator-account.ts'

const CHECKOUT_LIFETIME_HOURS = 2

/** Starts the payment of one month of Pro. Only the provider's notification changes the plan. */
export async function createPlanCheckout(context: ServerContext, businessId: string): Promise<PlanCheckout> {
  const business = await getBusiness(context, businessId)
  const account = findOperatorAccount(context)
  if (!account || hasPermanentPro(business)) {
    throw new ApiError('plan_not_for_sale', 'The operator has set no credentials or PRO_PRICE, or the plan has no end')
  }
  const { adapter, amount, currency, webhookUrl } = account
  const id = randomUUID()
  const createdAt = context.clock.now()
  try {
    await adapter.connectAccount(currency, webhookUrl)
    const checkout = await adapter.createCheckout({
      reference: id,
      amount,
      currency,
      description: translateText(business.locale, 'billing:purchaseDescription'),
      merchantName: 'Recado',
      createdAt,
      expiresAt: addHours(createdAt, CHECKOUT_LIFETIME_HOURS),
      returnUrl: `${context.config.PUBLIC_URL}/plan/returned`,
      cancelUrl: `${context.config.PUBLIC_URL}/plan/cancelled`,
      webhookUrl,
    })
    await context.database.insert(planPurchases).values({ id, businessId, checkoutId: checkout.id, amount, currency, createdAt })
    return { url: checkout.url }
  }
  catch (error) {
    rethrowProviderError(error, account.provider)
  }
}
