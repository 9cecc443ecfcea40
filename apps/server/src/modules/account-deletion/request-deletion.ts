import type { MemberRow } from '@recado/db/schema'
import { deletionConfirmations } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { getBusinessRoom } from '../../infrastructure/realtime.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { deleteAllReminders } from '../agenda/customer-events.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { markDeletionRequested } from '../businesses/delete-business.ts'
import { cancelAllCampaigns } from '../campaigns/campaign-status.ts'
import { disconnectChannel } from '../channels/channel-status.ts'
import { listChannelSummaries } from '../channels/channels.ts'
import { cancelOpenLinks } from '../payments/customer-links.ts'
import { deleteTeam } from '../team/delete-team.ts'
import type { DeletionJob } from './queues.ts'
import { DEACTIVATION_QUEUE, DELETION_CONFIRMATION_QUEUE } from './queues.ts'

const SECOND_DEACTIVATION_DELAY_MS = 60_000

/** Stops all that the business sends, receives or charges, and signs its members out. Idempotent. */
export async function deactivateBusiness(context: ServerContext, { businessId }: DeletionJob): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    await cancelAllCampaigns(transactionContext, businessId)
    await cancelOpenLinks(transactionContext, businessId)
    await deleteAllReminders(transactionContext, businessId)
    for (const channel of await listChannelSummaries(transactionContext, businessId)) {
      await disconnectChannel(transactionContext, businessId, channel.id)
    }
    await deleteTeam(transactionContext, businessId)
  })
}

export async function requestAccountDeletion(context: ServerContext, { businessId, email }: MemberRow): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    await deactivateBusiness(transactionContext, { businessId })
    await markDeletionRequested(transactionContext, businessId)
    await transactionContext.database.insert(deletionConfirmations).values({ businessId, email }).onConflictDoNothing()
    await enqueueJob(transactionContext, DELETION_CONFIRMATION_QUEUE, { businessId })
    // A request that is already running can still add a link, channel or invitation.
    await enqueueJob(transactionContext, DEACTIVATION_QUEUE, { businessId }, { delayMs: SECOND_DEACTIVATION_DELAY_MS })
  })
  context.realtime.disconnectRoom(getBusinessRoom(businessId))
}

export async function sendDeletionConfirmation(context: ServerContext, { businessId }: DeletionJob): Promise<void> {
  const condition = eq(deletionConfirmations.businessId, businessId)
  const [confirmation] = await context.database.select().from(deletionConfirmations).where(condition)
  if (!confirmation) {
    return
  }
  const { name, locale } = await getBusiness(context, businessId)
  const subject = translateText(locale, 'accountDeletion:emailSubject', { name })
  const paragraphs = [translateText(locale, 'accountDeletion:requested.message'), translateText(locale, 'accountDeletion:emailReuse')]
  await context.integrations.mailer.sendEmail({ to: confirmation.email, locale, subject, heading: subject, paragraphs })
  await context.database.delete(deletionConfirmations).where(condition)
}
