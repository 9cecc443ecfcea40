import { hash } from 'node:crypto'

import { sql } from 'drizzle-orm'
import type { Db, QueueOptions } from 'pg-boss'
import { fromDrizzle } from 'pg-boss'
import type { z } from 'zod'

import type { ServerContext } from './context.ts'

/** A payload holds ids only, never a user's text. */
interface JobPayload {
  businessId: string
}

export interface QueueDefinition<Payload extends JobPayload> {
  name: string
  payloadSchema: z.ZodType<Payload>
  /** Jobs with one key never run concurrently, and enqueueing replaces the waiting job of that key. */
  getSingletonKey?: (payload: Payload) => string
  /** Jobs that one process runs at once. One business runs at most half as many, in all processes together. */
  concurrency?: number
  options?: QueueOptions
}

export interface JobAttempt {
  /** True when the queue will not retry the job after an error. */
  isLastAttempt: boolean
}

export interface JobWorker {
  queueName: string
  isSingleton: boolean
  concurrency: number
  options?: QueueOptions
  cronExpression?: string
  handleJob: (context: ServerContext, payload: unknown, attempt: JobAttempt) => Promise<void>
  handleDeadLetter?: (context: ServerContext, payload: unknown) => Promise<void>
}

/** Declare a queue in the lowest module that enqueues on it. */
export function defineQueue<Payload extends JobPayload>(definition: QueueDefinition<Payload>): QueueDefinition<Payload> {
  return definition
}

/**
 * A job runs at least once, so both handlers must be idempotent. `handleDeadLetter` runs after the last
 * attempt has thrown or its process has died, and moves the job's rows out of their pending state.
 */
export function defineWorker<Payload extends JobPayload>(
  queue: QueueDefinition<Payload>,
  handleJob: (context: ServerContext, payload: Payload, attempt: JobAttempt) => Promise<void>,
  handleDeadLetter?: (context: ServerContext, payload: Payload) => Promise<void>,
): JobWorker {
  return {
    queueName: queue.name,
    isSingleton: queue.getSingletonKey !== undefined,
    concurrency: queue.concurrency ?? 2,
    options: queue.options,
    handleJob: (context, payload, attempt) => handleJob(context, queue.payloadSchema.parse(payload), attempt),
    handleDeadLetter: handleDeadLetter && ((context, payload) => handleDeadLetter(context, queue.payloadSchema.parse(payload))),
  }
}

/** `handleJob` selects the rows that are due by `context.clock`, so it catches up after downtime. */
export function defineRecurringWorker(
  queueName: string,
  cronExpression: string,
  handleJob: (context: ServerContext) => Promise<void>,
): JobWorker {
  return { queueName, isSingleton: true, concurrency: 1, cronExpression, handleJob }
}

/** Prepares pg-boss's insert statement of each queue, which takes longer to plan than to run. */
function createPreparingDatabase({ database }: ServerContext): Db {
  return { executeSql: (text, values) => database.$client.query({ name: hash('sha256', text, 'base64url'), text, values }) }
}

/** Inside `runInTransaction` the job is committed or discarded with the transaction. */
export async function enqueueJob<Payload extends JobPayload>(
  context: ServerContext,
  queue: QueueDefinition<Payload>,
  payload: Payload,
  { delayMs = 0 }: { delayMs?: number } = {},
): Promise<void> {
  const options = { startAfter: delayMs / 1000, group: { id: payload.businessId } }
  if (queue.getSingletonKey) {
    // A prepared upsert would keep its plan for an empty queue, which takes quadratic time in a backlog.
    await context.jobQueue.upsert(queue.name, payload, { ...options, db: fromDrizzle(context.database, sql), singletonKey: queue.getSingletonKey(payload) })
  }
  else {
    await context.jobQueue.send(queue.name, payload, { ...options, db: createPreparingDatabase(context) })
  }
}
