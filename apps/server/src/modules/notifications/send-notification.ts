import { businesses, members, pendingNotifications } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { NotificationJob } from './queues.ts'

export async function sendNotification(context: ServerContext, { notificationId }: NotificationJob): Promise<void> {
  const [row] = await context.database
    .select({ content: pendingNotifications.content, memberId: members.id, email: members.email, locale: businesses.locale })
    .from(pendingNotifications)
    .innerJoin(members, eq(members.id, pendingNotifications.memberId))
    .innerJoin(businesses, eq(businesses.id, pendingNotifications.businessId))
    .where(eq(pendingNotifications.id, notificationId))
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
