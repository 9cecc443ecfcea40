import type { Notification } from '@recado/contracts/notifications'
import type { Role } from '@recado/contracts/permissions'
import { ROLES } from '@recado/contracts/permissions'
import type { NotificationContent } from '@recado/db/schema'
import { members, pendingNotifications } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { definePreparedQuery } from '../../infrastructure/queries.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { Email } from '../../integrations/mail/mailer.ts'
import { NOTIFICATION_QUEUE } from './queues.ts'

type NotificationAudience = 'members' | 'owners'

const ROLES_BY_AUDIENCE: Record<NotificationAudience, readonly Role[]> = { members: ROLES, owners: ['owner'] }

const getUpsertQuery = definePreparedQuery(database => database
  .insert(pendingNotifications)
  .select(database
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      businessId: members.businessId,
      memberId: members.id,
      content: sql`${sql.placeholder('content')}::jsonb`.as('content'),
      replacementKey: sql`${sql.placeholder('replacementKey')}::text`.as('replacement_key'),
    })
    .from(members)
    .where(and(eq(members.businessId, sql.placeholder('businessId')), sql`${members.role} = any(${sql.placeholder('roles')})`)))
  .onConflictDoUpdate({ target: [pendingNotifications.memberId, pendingNotifications.replacementKey], set: { content: sql`excluded.content` } })
  // PostgreSQL leaves xmax at 0 in a row that an upsert has inserted.
  .returning({ id: pendingNotifications.id, isInserted: sql<boolean>`xmax = 0` })
  .prepare('upsert_pending_notifications'))

async function queueContent(context: ServerContext, businessId: string, audience: NotificationAudience, content: NotificationContent): Promise<void> {
  const replacementKey = content.type === 'push' ? content.notification.key : null
  await runInTransaction(context, async (transactionContext) => {
    const rows = await getUpsertQuery(transactionContext.database).execute({ businessId, roles: ROLES_BY_AUDIENCE[audience], content, replacementKey })
    for (const { id } of rows.filter(row => row.isInserted)) {
      await enqueueJob(transactionContext, NOTIFICATION_QUEUE, { businessId, notificationId: id })
    }
  })
}

/**
 * Queues a push for each member, or each owner. It joins the caller's transaction.
 * It replaces an unsent push that has the same key, as the phone would on receiving both.
 */
export async function notifyMembers(
  context: ServerContext,
  businessId: string,
  notification: Notification,
  audience: NotificationAudience = 'members',
): Promise<void> {
  await queueContent(context, businessId, audience, { type: 'push', notification })
}

/** Queues an email that is never throttled, for what an owner must not miss. It joins the caller's transaction. */
export async function emailOwners(context: ServerContext, businessId: string, email: Pick<Email, 'subject' | 'heading' | 'paragraphs'>): Promise<void> {
  await queueContent(context, businessId, 'owners', { type: 'email', ...email })
}
