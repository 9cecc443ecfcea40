import type { LimitFunction } from 'p-limit'
import pLimit from 'p-limit'
import { Piscina } from 'piscina'

import type { ServerContext } from './context.ts'

const MAX_THREAD_COUNT = 2
const MAX_PROCESS_COUNT = 2
const MAX_HEAP_MEGABYTES = 512
const IDLE_TIMEOUT_MS = 10_000
const DEFAULT_TASK_TIMEOUT_MS = 60_000

export interface WorkerPool {
  threads: Piscina
  limitThreads: LimitFunction
  /** Separate from the threads, so that slow documents do not delay the replies to voice notes. */
  limitProcesses: LimitFunction
}

export function createWorkerPool(): WorkerPool {
  return {
    threads: new Piscina({
      minThreads: 0,
      maxThreads: MAX_THREAD_COUNT,
      idleTimeout: IDLE_TIMEOUT_MS,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    }),
    limitThreads: pLimit(MAX_THREAD_COUNT),
    limitProcesses: pLimit(MAX_PROCESS_COUNT),
  }
}

/**
 * Runs the default export of `taskUrl` in a worker thread, with bounded time and heap. A thrown error
 * loses its class between threads, so a task returns its expected failures as values.
 */
export async function runWorkerTask<Input, Output>(context: ServerContext, taskUrl: URL, input: Input, timeoutMs = DEFAULT_TASK_TIMEOUT_MS): Promise<Output> {
  const { threads, limitThreads } = context.workerPool
  // Waiting outside Piscina's own queue keeps the wait from counting towards the timeout.
  return limitThreads(() => threads.run(input, { filename: taskUrl.href, signal: AbortSignal.timeout(timeoutMs) }))
}
