import { defineConfig } from 'vitest/config'

const SERVER_OPTIONS = {
  globalSetup: 'apps/server/test/global-setup.ts',
  // The server has no module-level state, so the files of one worker can share loaded modules.
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
}

const FAULT_OPTIONS = {
  ...SERVER_OPTIONS,
  // Each file opens up to 39 connections. A project with its own `maxWorkers` needs its own `groupOrder`.
  maxWorkers: 2,
  sequence: { groupOrder: 1 },
  testTimeout: 120_000,
  expect: { poll: { timeout: 60_000, interval: 200 } },
}

export default defineConfig({
  test: {
    // A test server opens up to 15 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { test: { ...SERVER_OPTIONS, name: 'server', include: ['apps/server/{src,bench}/**/*.test.ts', 'apps/server/test/isolation/*.test.ts'] } },
      { test: { ...FAULT_OPTIONS, name: 'faults', include: ['apps/server/test/faults/*.test.ts'] } },
      { test: { ...SERVER_OPTIONS, name: 'scenarios', include: ['apps/server/test/scenarios/*.test.ts'] } },
      { test: { ...SERVER_OPTIONS, name: 'deployment', include: ['apps/server/test/deployment/*.test.ts'], fileParallelism: false } },
      { test: { name: 'contracts', include: ['packages/contracts/src/**/*.test.ts'], isolate: false } },
      { test: { name: 'e2e', include: ['e2e/*.test.ts'], fileParallelism: false, testTimeout: 600_000, hookTimeout: 60_000, expect: { poll: { timeout: 30_000 } } } },
    ],
  },
})
