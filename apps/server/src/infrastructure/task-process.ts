// The entry point of `runProcessTask`. Its argument is the URL of the task module.
import { Worker } from 'node:worker_threads'

import type { TaskResult } from './process-tasks.ts'

async function runTask(input: unknown): Promise<TaskResult<unknown>> {
  try {
    const task = await import(String(process.argv[2])) as { default: (input: unknown) => Promise<unknown> }
    return { output: await task.default(input) }
  }
  catch (error) {
    return { error }
  }
}

new Worker(new URL('memory-watchdog.ts', import.meta.url)).unref()
process.on('message', input => void runTask(input).then(result => process.send?.(result)))
