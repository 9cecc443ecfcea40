import { pendingNotifications } from '@recado/db/schema'
import { and, eq, inArray, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'

/** Deletes the unsent pushes whose `path` ends with one of `recordIds`. */
export async function discardNotifications(context: ServerContext, businessId: string, recordIds: string[]): Promise<void> {
  const recordId = sql`split_part(${pendingNotifications.content} #>> '{notification,path}', '/', -1)`
  await context.database.delete(pendingNotifications).where(and(eq(pendingNotifications.businessId, businessId), inArray(recordId, recordIds)))
}
