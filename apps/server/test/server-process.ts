import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

import type { Environment } from '../src/config.ts'
import type { TestServer } from './test-server.ts'

export interface ServerProcess {
  url: string
  pid?: number
  logLines: string[]
  isRunning: () => boolean
  /** SIGTERM shuts down gracefully, and SIGKILL simulates a crash. Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

/** Starts the production entry point as a child process that shares the database, files and fake providers of `server`. */
export async function startServerProcess(server: TestServer, environment: Environment = {}, nodeFlags: string[] = []): Promise<ServerProcess> {
  const { DATABASE_URL, STORAGE_DIRECTORY, PUBLIC_URL } = server.context.config
  const child = spawn(process.execPath, [...nodeFlags, path.join(import.meta.dirname, '../src/main.ts')], {
    env: { ...server.environment, DATABASE_URL, STORAGE_DIRECTORY, PUBLIC_URL, PORT: '0', ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const killChild = (): boolean => child.kill('SIGKILL')
  process.once('exit', killChild)
  child.once('exit', () => process.off('exit', killChild))
  const childExited = once(child, 'close')
  const logLines: string[] = []
  const startup = Promise.withResolvers<number>()
  child.once('exit', exitCode => startup.reject(new Error(`The server process exited with code ${exitCode} before it listened`)))
  createInterface({ input: child.stdout }).on('line', (line) => {
    logLines.push(line)
    const { msg, port } = JSON.parse(line)
    if (msg === 'Server started') {
      startup.resolve(port)
    }
  })

  return {
    url: `http://127.0.0.1:${await startup.promise}`,
    pid: child.pid,
    logLines,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      await childExited
      return child.exitCode
    },
  }
}
