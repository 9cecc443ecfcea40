import { fork } from 'node:child_process'

import type { ServerContext } from './context.ts'

const TASK_PROCESS_URL = new URL('task-process.ts', import.meta.url)
const MAX_HEAP_MEGABYTES = 512
const TASK_TIMEOUT_MS = 60_000

export type TaskResult<Output> = { output: Output } | { error: unknown }

/** The task was stopped at its time or memory limit. */
export class TaskLimitError extends Error {}

function convertAbortError(error: Error): Error {
  return error.name === 'AbortError' ? new TaskLimitError(`The task exceeded its timeout of ${TASK_TIMEOUT_MS} ms`) : error
}

function buildExitError(exitCode: number | null, signal: NodeJS.Signals | null): Error {
  // V8 raises SIGABRT at the heap limit, and the memory watchdog SIGKILL.
  if (signal === 'SIGABRT' || signal === 'SIGKILL') {
    return new TaskLimitError(`The task exceeded its memory limit and ended with signal ${signal}`)
  }
  return new Error(`The task process ended with exitCode ${exitCode} and signal ${signal}`)
}

async function forkTask<Output>(taskUrl: URL, input: object): Promise<Output> {
  const { promise, resolve, reject } = Promise.withResolvers<Output>()
  const child = fork(TASK_PROCESS_URL, [taskUrl.href], {
    env: {},
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
    stdio: 'ignore',
  })
  child.on('message', (result: TaskResult<Output>) => 'output' in result ? resolve(result.output) : reject(result.error))
  child.on('error', error => reject(convertAbortError(error)))
  child.on('exit', (exitCode, signal) => reject(buildExitError(exitCode, signal)))
  child.send(input)
  return promise.finally(() => child.kill())
}

/**
 * Runs the default export of `taskUrl` in a child process, with bounded time and memory. Use it when the input can fill
 * the heap, which in a worker thread can abort the whole server. A thrown error loses its class between processes,
 * so a task returns its expected failures as values.
 */
export async function runProcessTask<Input extends object, Output>(context: ServerContext, taskUrl: URL, input: Input): Promise<Output> {
  return context.workerPool.limitProcesses(() => forkTask<Output>(taskUrl, input))
}
