import type { JobWithMetadata, PgBoss, WipData } from 'pg-boss'

import type { JobWorker } from './jobs.ts'

const SCALE_DOWN_DELAY_MS = 1000

/**
 * Runs up to `concurrency` jobs of a queue, of which one business gets at most half. A pg-boss worker runs
 * one job at a time and queries on every notification, so workers exist only while there are jobs for them.
 */
export async function consumeQueue(
  jobQueue: PgBoss,
  { queueName, concurrency }: Pick<JobWorker, 'queueName' | 'concurrency'>,
  runJob: (job: JobWithMetadata<unknown>) => Promise<void>,
): Promise<void> {
  const options = { groupConcurrency: Math.ceil(concurrency / 2), includeMetadata: true, burstWhenBatchFull: true, notifyPollingIntervalSeconds: 5 } as const
  let scaleDownTimer: NodeJS.Timeout | undefined

  function listWorkers(): WipData[] {
    return jobQueue.getWipData().filter(worker => worker.name === queueName && worker.state === 'active')
  }

  /** Doubles the workers when all are busy. During shutdown none is active, so none is added. */
  async function scaleUp(): Promise<void> {
    const workers = listWorkers()
    const addedCount = Math.min(workers.length, concurrency - workers.length)
    if (addedCount > 0 && workers.every(worker => worker.count > 0)) {
      await addWorkers(addedCount)
    }
  }

  async function scaleDown(): Promise<void> {
    scaleDownTimer = undefined
    const [keptWorker, ...surplusWorkers] = listWorkers().filter(worker => worker.count === 0)
    await Promise.all(surplusWorkers.map(({ id }) => jobQueue.offWork(queueName, { id, wait: false })))
    // A stopped worker does not fetch the job that was waiting for its singleton key or its business's slot.
    if (keptWorker) {
      jobQueue.notifyWorker(keptWorker.id)
    }
  }

  async function addWorkers(workerCount: number): Promise<void> {
    await jobQueue.work(queueName, { ...options, localConcurrency: workerCount }, async (jobs) => {
      try {
        await Promise.all([scaleUp(), ...jobs.map(runJob)])
      }
      finally {
        scaleDownTimer ??= setTimeout(scaleDown, SCALE_DOWN_DELAY_MS).unref()
      }
    })
  }

  await addWorkers(1)
}
