import type { Notification } from '@recado/contracts/notifications'
import type { NotificationContent } from '@recado/db/schema'
import { members, pendingNotifications } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { Email } from '../../integrations/mail/mailer.ts'
import { NOTIFICATION_QUEUE } from './queues.ts'

type Audience = 'members' | 'owners'

async function queueContent(context: ServerContext, businessId: string, audience: Audience, content: NotificationContent): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext
    const recipients = await database
      .select({ memberId: members.id })
      .from(members)
      .where(and(eq(members.businessId, businessId), audience === 'owners' ? eq(members.role, 'owner') : undefined))
    for (const { memberId } of recipients) {
      const rows = await database.insert(pendingNotifications).values({ businessId, memberId, content }).returning({ id: pendingNotifications.id })
      await enqueueJob(transactionContext, NOTIFICATION_QUEUE, { businessId, notificationId: getOnlyRow(rows).id })
    }
  })
}

/** Queues a push for each member, or each owner. It joins the caller's transaction. */
export async function notifyMembers(context: ServerContext, businessId: string, notification: Notification, audience: Audience = 'members'): Promise<void> {
  await queueContent(context, businessId, audience, { type: 'push', notification })
}

/** Queues an email that is never throttled, for what an owner must not miss. It joins the caller's transaction. */
export async function emailOwners(context: ServerContext, businessId: string, email: Pick<Email, 'subject' | 'heading' | 'paragraphs'>): Promise<void> {
  await queueContent(context, businessId, 'owners', { type: 'email', ...email })
}
