import type { JobWithMetadata, PgBoss, WipData } from 'pg-boss'

import type { JobWorker } from './jobs.ts'

const SCALE_DOWN_DELAY_MS = 200
const MAX_SPARE_WORKER_COUNT = 4

function isIdle(worker: WipData): boolean {
  return worker.state === 'active' && worker.count === 0
}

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
    return jobQueue.getWipData().filter(worker => worker.name === queueName)
  }

  async function scaleUp(): Promise<void> {
    const workers = listWorkers()
    const isShuttingDown = workers.every(worker => worker.state !== 'active')
    const busyCount = workers.filter(worker => worker.count > 0).length
    // Workers beyond one business's share would query its backlog and fetch nothing, so only one waits for other businesses.
    const spareCount = Math.max(1, Math.min(busyCount, MAX_SPARE_WORKER_COUNT, options.groupConcurrency - busyCount))
    const addedCount = Math.min(spareCount - workers.filter(isIdle).length, concurrency - workers.length)
    if (addedCount > 0 && !isShuttingDown) {
      await addWorkers(addedCount)
    }
  }

  async function scaleDown(): Promise<void> {
    scaleDownTimer = undefined
    const [keptWorker, ...surplusWorkers] = listWorkers().filter(isIdle)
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
