import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { cp, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { afterAll, describe, expect, it, vi } from 'vitest'

import { createApiClient, requireSuccess } from '../api-client.ts'
import { createEmptyDatabase, dropDatabase, getDatabaseUrl } from '../databases.ts'
import { BUSINESS_SETUP } from '../factories/businesses.ts'
import { connectChannel } from '../factories/channels.ts'
import { buildUploadForm } from '../factories/media.ts'
import { startFakeServices } from '../fakes/fake-services.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import { buildTextWebhook } from '../fakes/meta/whatsapp-webhooks.ts'
import { findFreePort } from '../free-port.ts'
import { buildPdf } from '../sample-documents.ts'

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../../..')
/** A release without `dev/`, `test/` and the phone app's source. */
const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'scripts',
  'packages',
  'apps/server/package.json',
  'apps/server/src',
  'apps/mobile/package.json',
  'apps/mobile/dev/package.json',
]

const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'recado-release-'))
for (const releasePath of RELEASE_PATHS) {
  await cp(path.join(REPOSITORY_DIRECTORY, releasePath), path.join(releaseDirectory, releasePath), {
    recursive: true,
    filter: source => path.basename(source) !== 'node_modules',
  })
}
execFileSync('npm', ['ci', '--omit=dev', '--workspace=@recado/server', '--prefer-offline', '--no-audit'], { cwd: releaseDirectory, stdio: 'pipe' })

const fakes = await startFakeServices()
const port = await findFreePort()
const server = { url: `http://127.0.0.1:${port}` }
const visitor = createApiClient(server)
const databaseName = `recado_release_${port}`
await createEmptyDatabase(databaseName)

const npmProcess = spawn('npm', ['start', '--silent'], {
  cwd: releaseDirectory,
  env: { PATH: process.env.PATH, ...fakes.environment, PORT: port, PUBLIC_URL: server.url, DATABASE_URL: getDatabaseUrl(databaseName), LOG_LEVEL: 'error' },
  stdio: 'inherit',
})
afterAll(async () => {
  npmProcess.kill()
  await once(npmProcess, 'exit')
  await Promise.all([fakes.stop(), dropDatabase(databaseName), rm(releaseDirectory, { recursive: true })])
})
await vi.waitFor(() => requireSuccess(visitor.get('/health')), { timeout: 60_000 })

async function signInOverSmtp(email) {
  await requireSuccess(visitor.post('/api/auth/codes', { email }))
  const [code] = fakes.smtp.listEmails(email)[0].text.match(/\d{6}/)
  const { token } = await requireSuccess(visitor.post('/api/auth/sessions', { email, code }))
  return createApiClient(server, token)
}

describe('npm start with production dependencies', () => {
  it('answers a WhatsApp message with the model\'s reply', async () => {
    const owner = await signInOverSmtp('ana@example.test')
    await requireSuccess(owner.post('/api/business', BUSINESS_SETUP))
    const channel = await connectChannel(fakes, owner)
    fakes.model.queueCompletion('Hello! How can I help?')

    await postWebhook(server, buildTextWebhook({ channel, text: 'Hola' }))

    await expect.poll(() => fakes.meta.listSentMessages(channel)).toMatchObject([{ text: 'Hello! How can I help?' }])
  })

  it('reads a PDF in a child process', async () => {
    const owner = await signInOverSmtp('bruno@example.test')
    await requireSuccess(owner.post('/api/business', BUSINESS_SETUP))

    const { id } = await requireSuccess(owner.post('/api/knowledge-files', buildUploadForm(await buildPdf(['Corte $80']), 'prices.pdf')))

    await expect.poll(() => requireSuccess(owner.get(`/api/knowledge-files/${id}`))).toMatchObject({ status: 'ready' })
  })

  it.each([['get', '/dev'], ['post', '/dev/tokens'], ['get', '/metrics']])('has no route %s %s', async (method, routePath) => {
    expect(await visitor[method](routePath)).toMatchObject({ status: 404 })
  })

  it('names a missing variable', () => {
    expect(() => execFileSync('npm', ['start'], { cwd: releaseDirectory, env: { PATH: process.env.PATH }, stdio: 'pipe' })).toThrow('AUTH_SECRET: is required')
  })
})
