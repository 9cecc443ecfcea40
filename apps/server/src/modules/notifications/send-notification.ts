import { businesses, members, pendingNotifications } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { NotificationJob } from './queues.ts'

export async function sendNotification(context: ServerContext, { notificationId }: NotificationJob): Promise<void> {
  // Without its key the row cannot be replaced while it is being sent, so a newer push gets a job of its own.
  const [row] = await context.database
    .update(pendingNotifications)
    .set({ replacementKey: null })
    .from(members)
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(and(eq(pendingNotifications.id, notificationId), eq(members.id, pendingNotifications.memberId)))
    .returning({ content: pendingNotifications.content, memberId: members.id, email: members.email, locale: businesses.locale })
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
  await context.database.delete(pendingNotifications).where(eq(pendingNotifications.id, notificationId))
}
