import { channels } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { disconnectChannel } from './channel-status.ts'

/** Disconnects the channels that the person connected through Meta's login, in any business, and erases their id. */
export async function eraseMetaUser(context: ServerContext, metaUserId: string): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const rows = await transactionContext.database.update(channels).set({ metaUserId: null }).where(eq(channels.metaUserId, metaUserId)).returning()
    for (const { businessId, id } of rows) {
      await disconnectChannel(transactionContext, businessId, id)
    }
  })
}
