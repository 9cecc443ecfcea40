import { businesses } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'

export async function markDeletionRequested(context: ServerContext, businessId: string): Promise<void> {
  await context.database.update(businesses).set({ deletionRequestedAt: context.clock.now() }).where(eq(businesses.id, businessId))
}

/** The deletion cascades to every tenant table. */
export async function deleteBusiness(context: ServerContext, businessId: string): Promise<void> {
  await context.database.delete(businesses).where(eq(businesses.id, businessId))
}
