import type { JobWithMetadata } from 'pg-boss'
import { PgBoss } from 'pg-boss'
import type { Logger } from 'pino'

import type { ServerContext } from './context.ts'
import type { JobWorker } from './jobs.ts'
import { consumeQueue } from './queue-consumer.ts'

// With these intervals and a 10 s heartbeat, the job of a killed process restarts within about 12 s.
const SUPERVISION_OPTIONS = { superviseIntervalSeconds: 2, monitorIntervalSeconds: 2 }
const DEFAULT_QUEUE_OPTIONS = { notify: true, heartbeatSeconds: 10, retryLimit: 5, retryDelay: 1, retryBackoff: true, deleteAfterSeconds: 24 * 60 * 60 }
// The retry backoff covers a database outage of one hour.
const DEAD_LETTER_QUEUE = { queueName: 'dead-letters', concurrency: 4, options: { ...DEFAULT_QUEUE_OPTIONS, retryLimit: 12 } }

export async function startJobQueue(databaseUrl: string, workers: JobWorker[], logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 4, useListenNotify: true, ...SUPERVISION_OPTIONS })
  // pg-boss emits some errors as plain objects, which the error serializer would omit.
  jobQueue.on('error', ({ message }) => logger.error({ reason: message }, 'Job queue failed'))
  await jobQueue.start()
  await jobQueue.createQueue(DEAD_LETTER_QUEUE.queueName, DEAD_LETTER_QUEUE.options)
  for (const worker of workers) {
    const options = { ...DEFAULT_QUEUE_OPTIONS, ...worker.options, ...worker.handleDeadLetter && { deadLetter: DEAD_LETTER_QUEUE.queueName } }
    await jobQueue.createQueue(worker.queueName, { ...options, policy: worker.isSingleton ? 'singleton' : 'standard' })
    // createQueue leaves an existing queue unchanged.
    await jobQueue.updateQueue(worker.queueName, options)
  }
  return jobQueue
}

async function runJob(context: ServerContext, job: JobWithMetadata<unknown>, handleJob?: JobWorker['handleJob']): Promise<void> {
  try {
    await handleJob?.(context, job.data, { isLastAttempt: job.retryCount >= job.retryLimit })
  }
  catch (error) {
    context.logger.error({ error, queueName: job.name, jobId: job.id, retryCount: job.retryCount }, 'Job failed')
    context.metrics.jobErrors.inc({ queue: job.name })
    // pg-boss stores the thrown error in the job row, and the original can contain a user's text.
    throw new Error(`Job ${job.id} failed; the server log has the cause`)
  }
}

export async function startJobWorkers(context: ServerContext, workers: JobWorker[]): Promise<void> {
  for (const worker of workers) {
    await consumeQueue(context.jobQueue, worker, job => runJob(context, job, worker.handleJob))
    if (worker.cronExpression) {
      await context.jobQueue.schedule(worker.queueName, worker.cronExpression)
    }
  }
  await consumeQueue(context.jobQueue, DEAD_LETTER_QUEUE, (job) => {
    const sourceWorker = workers.find(worker => worker.queueName === job.sourceName)
    return runJob(context, job, sourceWorker?.handleDeadLetter)
  })
}
