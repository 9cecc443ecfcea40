import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { runProcessTask, TaskLimitError } from './process-tasks.ts'
import { createWorkerPool } from './worker-tasks.ts'

function buildTaskContext() {
  const workerPool = createWorkerPool()
  onTestFinished(() => workerPool.threads.destroy())
  return { workerPool }
}

function runTaskSource(functionSource, context = buildTaskContext()) {
  return runProcessTask(context, new URL(`data:text/javascript,export default ${functionSource}`), {})
}

describe('a process task', () => {
  it('does not inherit the environment', async () => {
    vi.stubEnv('ENCRYPTION_KEY', 'CONFIDENTIAL')
    onTestFinished(() => vi.unstubAllEnvs())

    expect(await runTaskSource('() => Object.keys(process.env)')).not.toContain('ENCRYPTION_KEY')
  })

  it('is stopped when its buffers exceed the memory limit', async () => {
    const task = runTaskSource('() => { globalThis.buffer = Buffer.alloc(1100 * 1024 ** 2, 1); while (true); }')

    await expect(task).rejects.toEqual(new TaskLimitError('The task exceeded its memory limit and ended with signal SIGKILL'))
  })

  it('waits for a process without taking a thread from audio tasks', async () => {
    const context = buildTaskContext()
    const { limitProcesses, limitThreads } = context.workerPool

    const tasks = Array.from({ length: 3 }, () => runTaskSource('() => {}', context))

    expect([limitProcesses.activeCount, limitProcesses.pendingCount, limitThreads.activeCount]).toEqual([2, 1, 0])
    await Promise.all(tasks)
  })
})
