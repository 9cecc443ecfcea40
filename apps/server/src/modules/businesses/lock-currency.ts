import { businesses } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { getBusiness } from './businesses.ts'

/** Locks the business currency when the first amount in `currency` is stored. Throws if it has changed since the caller read it. */
export async function lockCurrency(transactionContext: ServerContext, businessId: string, currency: string): Promise<void> {
  const { rowCount } = await transactionContext.database
    .update(businesses)
    .set({ isCurrencyLocked: true })
    .where(and(eq(businesses.id, businessId), eq(businesses.isCurrencyLocked, false)))
  if (rowCount) {
    invalidateResource(transactionContext, getBusinessRoom(businessId), 'account')
  }
  const business = await getBusiness(transactionContext, businessId)
  if (business.currency !== currency) {
    throw new ApiError('currency_locked', `currency ${currency} differs from the business currency ${business.currency}`)
  }
}
