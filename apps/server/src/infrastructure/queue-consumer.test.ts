import { randomUUID } from 'node:crypto'

import { describe, expect, it, onTestFinished } from 'vitest'

import { createBarrier } from '../../test/fakes/barrier.ts'
import { setUpServer } from '../../test/server-fixture.ts'
import { consumeQueue } from './queue-consumer.ts'

const { context: { jobQueue } } = await setUpServer()

/** Runs one job for each of `businessIds` with a concurrency of 8. Every job waits at the barrier. */
async function startJobs(businessIds) {
  const queueName = randomUUID()
  const barrier = createBarrier()
  onTestFinished(barrier.release)
  const startedBusinessIds = []
  await jobQueue.createQueue(queueName, { notify: true })
  for (const id of businessIds) {
    await jobQueue.send(queueName, {}, { group: { id } })
  }
  await consumeQueue(jobQueue, { queueName, concurrency: 8 }, async (job) => {
    startedBusinessIds.push(job.groupId)
    await barrier.waitForRelease()
  })
  return { queueName, barrier, startedBusinessIds }
}

describe('consumeQueue', () => {
  it('leaves half of the slots to other businesses', async () => {
    const { startedBusinessIds } = await startJobs([...'aaaaaaaaaab'])

    await expect.poll(() => startedBusinessIds.toSorted().join('')).toBe('aaaab')
  })

  it('returns to one worker after a backlog', async () => {
    const { queueName, barrier, startedBusinessIds } = await startJobs([...'abcdefgh'])
    await expect.poll(() => startedBusinessIds).toHaveLength(8)

    barrier.release()

    await expect.poll(() => jobQueue.getWipData().filter(({ name }) => name === queueName)).toHaveLength(1)
  })
})
