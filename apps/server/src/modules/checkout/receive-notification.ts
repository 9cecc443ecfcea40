import { idSchema } from '@recado/contracts/common'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { PaymentEvent } from '../../integrations/payments/payment-provider.ts'
import { NotificationSignatureError } from '../../integrations/payments/payment-provider.ts'
import type { PaymentAccount } from '../payments/payment-accounts.ts'
import { findPaymentAccount, saveSignatureError } from '../payments/payment-accounts.ts'
import type { LinkDetails } from '../payments/payment-links.ts'
import { findLink, lockLink } from '../payments/payment-links.ts'
import { rethrowProviderError } from '../payments/provider-errors.ts'
import { saveLinkChanges } from '../payments/update-link.ts'
import { declineAttempt, startCapture } from './capture-payment.ts'
import { applyLinkOutcome } from './link-outcomes.ts'
import { recordPayment, recordReversal } from './record-payment.ts'

async function readEvents(context: ServerContext, account: PaymentAccount, request: Request): Promise<PaymentEvent[]> {
  try {
    return await account.adapter.readNotification(request, account.recipientId)
  }
  catch (error) {
    if (error instanceof NotificationSignatureError) {
      await saveSignatureError(context, account, true)
      throw new ApiError('invalid_signature', error.message)
    }
    rethrowProviderError(error, account.provider)
  }
}

/** A merchant account also reports the sales that it makes elsewhere. */
async function isLinkEvent(context: ServerContext, account: PaymentAccount, { reference, checkoutId }: PaymentEvent): Promise<boolean> {
  if (!idSchema.safeParse(reference).success) {
    return false
  }
  const link = await findLink(context, account.businessId, reference)
  return link?.provider === account.provider && (checkoutId === null || link.checkoutIds.includes(checkoutId))
}

/** Money is recorded whatever the link's status. Any other event affects only a link that has no outcome yet. */
async function applyEvent(transactionContext: ServerContext, link: LinkDetails, event: PaymentEvent): Promise<void> {
  if ('attemptId' in event && link.status !== 'created') {
    return
  }
  switch (event.kind) {
    case 'paid':
      return recordPayment(transactionContext, link, event)
    case 'refund':
    case 'chargeback':
      return recordReversal(transactionContext, link, event)
    case 'approved':
      return startCapture(transactionContext, link, event.attemptId)
    case 'declined':
      return declineAttempt(transactionContext, link, event.attemptId)
    case 'failed':
      return applyLinkOutcome(transactionContext, link, { status: 'failed', failureReason: 'declined' })
    case 'expired':
      return applyLinkOutcome(transactionContext, link, { status: 'expired' })
    case 'pending':
      await saveLinkChanges(transactionContext, link, { processingId: event.attemptId, failureReason: null })
  }
}

export async function recordLinkEvent(context: ServerContext, businessId: string, event: PaymentEvent): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    await applyEvent(transactionContext, await lockLink(transactionContext, businessId, event.reference), event)
  })
}

/** Any error becomes a response other than 2xx, which makes the provider deliver the notification again. */
export async function receiveNotification(context: ServerContext, businessId: string, provider: PaymentProviderKind, request: Request): Promise<void> {
  const account = await findPaymentAccount(context, businessId, provider)
  if (!account) {
    throw new ApiError('not_found', `Business ${businessId} has no webhook endpoint for provider ${provider}`)
  }
  const events = await readEvents(context, account, request)
  if (events.length > 0) {
    await saveSignatureError(context, account, false)
  }
  for (const event of events) {
    if (await isLinkEvent(context, account, event)) {
      await recordLinkEvent(context, businessId, event)
    }
  }
}
