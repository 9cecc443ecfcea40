import { businesses, members, pendingNotifications } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery } from '../../infrastructure/queries.ts'
import type { NotificationJob } from './queues.ts'

const ID_CONDITION = eq(pendingNotifications.id, sql.placeholder('notificationId'))

// Without its key the row cannot be replaced while it is being sent, so a newer push gets a job of its own.
const getClaimQuery = definePreparedQuery(database => database
  .update(pendingNotifications)
  .set({ replacementKey: null })
  .from(members)
  .innerJoin(businesses, eq(businesses.id, members.businessId))
  .where(and(ID_CONDITION, eq(members.id, pendingNotifications.memberId)))
  .returning({ content: pendingNotifications.content, memberId: members.id, email: members.email, locale: businesses.locale })
  .prepare('claim_pending_notification'))

const getDeleteQuery = definePreparedQuery(database => database.delete(pendingNotifications).where(ID_CONDITION).prepare('delete_pending_notification'))

/** Also the dead-letter handler: later pushes with the same key would update a leftover row and enqueue no job. */
export async function deleteNotification(context: ServerContext, { notificationId }: NotificationJob): Promise<void> {
  await getDeleteQuery(context.database).execute({ notificationId })
}

export async function sendNotification(context: ServerContext, job: NotificationJob): Promise<void> {
  const [row] = await getClaimQuery(context.database).execute(job)
  if (!row) {
    return
  }
  const { content, ...recipient } = row
  if (content.type === 'push') {
    await context.integrations.pushSender.sendPush(context, recipient, content.notification)
  }
  else {
    await context.integrations.mailer.sendEmail({ ...content, to: recipient.email, locale: recipient.locale })
  }
  await deleteNotification(context, job)
}
