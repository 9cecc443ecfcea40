import { sql } from 'drizzle-orm'
import { fromDrizzle } from 'pg-boss'

import type { ServerContext } from './context.ts'

/** Deletes the jobs, in any state, whose payload contains `data`. It joins the caller's transaction. */
export async function deleteJobs(context: ServerContext, queues: { name: string }[], data: Record<string, string>): Promise<void> {
  const db = fromDrizzle(context.database, sql)
  for (const { name } of queues) {
    const jobs = await context.jobQueue.findJobs(name, { data, db })
    if (jobs.length > 0) {
      await context.jobQueue.deleteJob(name, jobs.map(job => job.id), { db })
    }
  }
}
