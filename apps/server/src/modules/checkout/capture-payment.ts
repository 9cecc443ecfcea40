import type { PaymentLinkRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { JobAttempt } from '../../infrastructure/jobs.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { CaptureResult } from '../../integrations/payments/payment-provider.ts'
import { PaymentRefusedError } from '../../integrations/payments/payment-provider.ts'
import { getPaymentAccount } from '../payments/payment-accounts.ts'
import { findLink, isLinkOpen, lockLink } from '../payments/payment-links.ts'
import { saveLinkChanges } from '../payments/update-link.ts'
import { applyLinkOutcome } from './link-outcomes.ts'
import type { CaptureJob } from './queues.ts'
import { CAPTURE_QUEUE } from './queues.ts'

/** Queues the capture of an approved checkout, unless the locked link is closed or another attempt is in progress. */
export async function startCapture(transactionContext: ServerContext, link: PaymentLinkRow, checkoutId: string): Promise<void> {
  if (isLinkOpen(link, transactionContext.clock.now()) && !link.processingId) {
    await saveLinkChanges(transactionContext, link, { processingId: checkoutId, failureReason: null })
    await enqueueJob(transactionContext, CAPTURE_QUEUE, { businessId: link.businessId, linkId: link.id, checkoutId })
  }
}

/** Ends the attempt in progress, so that the customer's next visit starts a new checkout. */
export async function declineAttempt(transactionContext: ServerContext, link: PaymentLinkRow, attemptId: string): Promise<void> {
  if (link.processingId === attemptId) {
    await saveLinkChanges(transactionContext, link, { processingId: null, checkoutExpiresAt: null, failureReason: 'declined' })
  }
}

async function requestCapture(
  context: ServerContext,
  link: PaymentLinkRow,
  checkoutId: string,
  attempt: JobAttempt,
): Promise<CaptureResult | PaymentRefusedError> {
  try {
    const { adapter } = await getPaymentAccount(context, link.businessId, link.provider)
    return await adapter.captureCheckout(checkoutId)
  }
  catch (error) {
    if (error instanceof PaymentRefusedError) {
      return error
    }
    if (!attempt.isLastAttempt) {
      throw error
    }
    // A capture that did reach the provider is still recorded from its notification.
    context.logger.warn({ error, linkId: link.id }, 'Capture abandoned after the last attempt')
    return 'declined'
  }
}

/** An accepted capture changes nothing here: only the provider's notification marks a link paid. */
export async function capturePayment(context: ServerContext, { businessId, linkId, checkoutId }: CaptureJob, attempt: JobAttempt): Promise<void> {
  const link = await findLink(context, businessId, linkId)
  // Closing a link clears `processingId`.
  if (link?.processingId !== checkoutId) {
    return
  }
  const result = await requestCapture(context, link, checkoutId, attempt)
  if (result === 'accepted') {
    return
  }
  await runInTransaction(context, async (transactionContext) => {
    const lockedLink = await lockLink(transactionContext, businessId, linkId)
    if (result === 'declined') {
      await declineAttempt(transactionContext, lockedLink, checkoutId)
    }
    else if (lockedLink.status === 'created') {
      await applyLinkOutcome(transactionContext, lockedLink, { status: 'failed', failureReason: result.reason })
    }
  })
}
