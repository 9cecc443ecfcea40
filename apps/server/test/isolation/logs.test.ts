import { describe, expect, it, onTestFinished } from 'vitest'

import { createApiClient, requireSuccess } from '../api-client.ts'
import { simulateQuestion } from '../factories/assistant.ts'
import { createBusiness } from '../factories/businesses.ts'
import { buildChannelCredentials, createConnectedBusiness } from '../factories/channels.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import { buildTextWebhook } from '../fakes/meta/whatsapp-webhooks.ts'
import { rejectWrites } from '../faults/reject-writes.ts'
import { setUpServer } from '../server-fixture.ts'
import { startServerProcess } from '../server-process.ts'

const server = await setUpServer()

async function startLoggedProcess() {
  const serverProcess = await startServerProcess(server, { DATABASE_POOL_SIZE: '4' })
  onTestFinished(() => serverProcess.stop())
  return serverProcess
}

/** Stops the process first, so that the log is complete. */
async function readLog(serverProcess) {
  await serverProcess.stop()
  return serverProcess.logLines.join('\n')
}

describe('the log of a production process', () => {
  it('has no sign-in code or session token', async () => {
    const serverProcess = await startLoggedProcess()
    const email = 'ana@example.test'
    await createApiClient(serverProcess).post('/api/auth/codes', { email })
    const [code] = server.smtp.listEmails(email)[0].text.match(/\d{6}/)
    const { token } = await requireSuccess(createApiClient(serverProcess).post('/api/auth/sessions', { email, code }))
    await createApiClient(serverProcess, token).get('/api/me')

    const log = await readLog(serverProcess)

    expect(log).toContain('/api/me')
    expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b|${token.split('.')[0]}`))
  })

  it('has no prompt that a model error quotes', async () => {
    const serverProcess = await startLoggedProcess()
    const { owner } = await createBusiness(server)
    server.model.overrideNextResponse('/chat/completions', 400, { error: { message: 'Invalid prompt: CONFIDENTIAL' } })
    server.model.overrideNextResponse('/chat/completions', 200, { choices: 'CONFIDENTIAL' })
    await simulateQuestion(createApiClient(serverProcess, owner.token), 'CONFIDENTIAL')

    const log = await readLog(serverProcess)

    expect(log).toContain('"statusCode":400')
    expect(log).not.toContain('CONFIDENTIAL')
  })
})

describe('the log and the error response', () => {
  it('have no message text that the database refused', async () => {
    const serverProcess = await startLoggedProcess()
    const { channel } = await createConnectedBusiness(server)
    await rejectWrites(server, 'messages', 'true')

    const response = await postWebhook(serverProcess, buildTextWebhook({ channel, text: 'CONFIDENTIAL' }))

    expect(response.status).toBe(500)
    expect(await response.text() + await readLog(serverProcess)).not.toContain('CONFIDENTIAL')
  })

  it.each([
    ['meta', '/api/channels', buildChannelCredentials(server.meta.addAccount({ accessToken: 'EAA-CONFIDENTIAL-0123456789' }))],
    ['mercadopago', '/api/payment-providers', server.mercadopago.addAccount('CONFIDENTIAL', 'MXN')],
    ['paypal', '/api/payment-providers', server.paypal.addAccount('CONFIDENTIAL', 'MXN')],
  ])('have no credential that an error of %s quotes', async (serviceName, path, credentials) => {
    const serverProcess = await startLoggedProcess()
    const { owner } = await createBusiness(server)
    const message = `Invalid credentials ${JSON.stringify(credentials)}`
    const outage = server[serviceName].startOutage(400, { message, error_description: message, error: { code: 190, message } })

    const { body } = await createApiClient(serverProcess, owner.token).post(path, credentials)

    expect(outage.countRequests()).toBeGreaterThan(0)
    expect(JSON.stringify(body) + await readLog(serverProcess)).not.toContain('CONFIDENTIAL')
  })
})
