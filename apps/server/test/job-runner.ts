import type { ServerContext } from '../src/infrastructure/context.ts'
import type { JobWorker } from '../src/infrastructure/jobs.ts'
import { JOB_WORKERS } from '../src/job-workers.ts'

const MAX_PASS_COUNT = 100

async function runWaitingJobs(context: ServerContext, worker: JobWorker): Promise<number> {
  const jobs = await context.jobQueue.fetch(worker.queueName, { batchSize: 100, ignoreStartAfter: true, includeMetadata: true })
  await Promise.all(jobs.map(async (job) => {
    const isLastAttempt = job.retryCount >= job.retryLimit
    try {
      await worker.handleJob(context, job.data, { isLastAttempt })
      await context.jobQueue.complete(worker.queueName, job.id)
    }
    catch (error) {
      await context.jobQueue.fail(worker.queueName, job.id)
      if (isLastAttempt) {
        throw error
      }
    }
  }))
  return jobs.length
}

/** Runs queued jobs and their retries, ignoring delays, until none is left. `queueNames` restricts the queues. */
export async function runJobs(context: ServerContext, queueNames: string[]): Promise<void> {
  const workers = JOB_WORKERS.filter(worker => queueNames.length > 0 ? queueNames.includes(worker.queueName) : !worker.cronExpression)
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const jobCounts = await Promise.all(workers.map(worker => runWaitingJobs(context, worker)))
    if (jobCounts.every(jobCount => jobCount === 0)) {
      return
    }
  }
  throw new Error(`Jobs are still queued after ${MAX_PASS_COUNT} passes`)
}

export async function runRecurringJob(context: ServerContext, queueName: string): Promise<void> {
  const worker = JOB_WORKERS.find(candidate => candidate.queueName === queueName)
  if (!worker?.cronExpression) {
    throw new Error(`queueName ${queueName} is not a recurring job`)
  }
  await worker.handleJob(context, null, { isLastAttempt: true })
}
