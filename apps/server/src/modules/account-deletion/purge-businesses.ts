import { businesses } from '@recado/db/schema'
import { subDays } from 'date-fns/subDays'
import { lte } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { deleteJobs } from '../../infrastructure/delete-jobs.ts'
import { deleteExpiredSignIns } from '../auth/sign-out.ts'
import { deleteBusiness } from '../businesses/delete-business.ts'

// Time for the jobs that close checkouts and send the confirmation. It leaves 23 days for retries within the promised 30.
const PURGE_DELAY_DAYS = 7

/** The business row is deleted last, so that a purge that fails midway is selected again. */
async function purgeBusiness(context: ServerContext, businessId: string): Promise<void> {
  await deleteJobs(context, await context.jobQueue.getQueues(), { businessId })
  await context.integrations.storage.deleteAll(businessId)
  // An unused sign-in code names its email and refers to no user.
  await deleteExpiredSignIns(context)
  await deleteBusiness(context, businessId)
}

export async function purgeBusinesses(context: ServerContext): Promise<void> {
  const dueBusinesses = await context.database
    .select({ id: businesses.id })
    .from(businesses)
    .where(lte(businesses.deletionRequestedAt, subDays(context.clock.now(), PURGE_DELAY_DAYS)))
  for (const { id } of dueBusinesses) {
    await purgeBusiness(context, id).catch((error: unknown) => context.logger.error({ error, businessId: id }, 'Purging a business failed'))
  }
}
