import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { dropDatabase, getDatabaseUrl } from '../apps/server/test/databases.ts'
import { findFreePort } from '../apps/server/test/free-port.ts'

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '..')
const POLL_INTERVAL_MS = 200

/** Starts a Node script and waits until `url` answers. */
async function startService(url, scriptArguments, { workspace, environment }) {
  const child = spawn(process.execPath, scriptArguments, {
    cwd: path.join(REPOSITORY_DIRECTORY, workspace),
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const childExited = once(child, 'exit')
  while (!await fetch(url).catch(() => null)) {
    if (child.exitCode !== null) {
      throw new Error(`${scriptArguments[0]} exited with code ${child.exitCode}`)
    }
    await setTimeout(POLL_INTERVAL_MS)
  }
  return async () => {
    child.kill()
    await childExited
  }
}

/** The dev entry on a free port, with a newly seeded database. */
export async function startDevServer() {
  const port = await findFreePort()
  const url = `http://localhost:${port}`
  const databaseName = `recado_e2e_${port}`
  await dropDatabase(databaseName)
  const stopService = await startService(url, ['dev/main.ts'], {
    workspace: 'apps/server',
    environment: { PORT: port, DATABASE_URL: getDatabaseUrl(databaseName), AI_BASE_URL: '' },
  })
  return { url, stop: () => stopService().then(() => dropDatabase(databaseName)) }
}

/** Starts the browser preview, unless PREVIEW_URL names one that is already running. */
export async function startPreview() {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: async () => {} }
  }
  const port = await findFreePort()
  const url = `http://localhost:${port}`
  const expoPath = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli')
  const stopService = await startService(url, [expoPath, 'start', '--offline', '--port', port], {
    workspace: 'apps/mobile/dev',
    environment: { NODE_ENV: 'development', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  })
  return { url, stop: stopService }
}
