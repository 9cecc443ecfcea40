import { execFile } from 'node:child_process'
import path from 'node:path'
import { promisify } from 'node:util'

import { describe, expect, it } from 'vitest'

import { createBusiness, updateBusinessRow } from '../../../test/factories/businesses.ts'
import { connectChannel, createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createConversation, listMessages } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

async function createExpiringBusiness() {
  const fixture = await createConversation(server, { plan: 'pro' })
  const instagram = await connectChannel(server, fixture.owner, { kind: 'instagram' })
  await updateBusinessRow(server, fixture.business.id, { planExpiresAt: new Date('2027-03-10T18:00:00Z') })
  return { ...fixture, instagram }
}

async function runPlanExpiry(...times) {
  for (const time of times) {
    server.clock.setTime(time)
    await server.runRecurringJob('expire-plans')
  }
  await server.runJobs()
}

function runSetPlan(...commandArguments) {
  const { DATABASE_URL, STORAGE_DIRECTORY, PUBLIC_URL } = server.context.config
  const scriptPath = path.join(import.meta.dirname, '../../commands/set-plan.ts')
  const env = { ...server.environment, DATABASE_URL, STORAGE_DIRECTORY, PUBLIC_URL }
  return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], { env })
}

describe('the end of Pro', () => {
  it('is announced once by email', async () => {
    const { owner } = await createExpiringBusiness()

    await runPlanExpiry('2027-03-07T19:00:00Z', '2027-03-08T19:00:00Z')

    expect(server.smtp.listEmails(owner.email)).toMatchObject([{ subject: 'Your Pro plan ends on March 10, 2027' }])
  })

  it('waits a day after a late warning', async () => {
    const { owner } = await createExpiringBusiness()

    await runPlanExpiry('2027-03-12T00:00:00Z', '2027-03-12T23:00:00Z')

    expect(await owner.get('/api/plan')).toMatchObject({ body: { plan: 'pro' } })
  })

  it('leaves the chosen channel connected', async () => {
    const { owner, instagram } = await createExpiringBusiness()
    await owner.patch('/api/plan', { keptChannelId: instagram.id })

    await runPlanExpiry('2027-03-08T00:00:00Z', '2027-03-10T18:01:00Z')

    expect(await owner.get('/api/plan')).toMatchObject({ body: { plan: 'free', activeChannels: [{ kind: 'instagram' }] } })
  })

  it('keeps the history of a disconnected channel', async () => {
    const { owner, instagram, conversation } = await createExpiringBusiness()
    await owner.patch('/api/plan', { keptChannelId: instagram.id })

    await runPlanExpiry('2027-03-08T00:00:00Z', '2027-03-10T18:01:00Z')

    expect(await listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }])
  })

  it('gives 404 for the choice of a channel of another business', async () => {
    const { owner } = await createBusiness(server)
    const { channel } = await createConnectedBusiness(server)

    expect(await owner.patch('/api/plan', { keptChannelId: channel.id })).toMatchObject({ status: 404 })
  })
})

describe('the operator', () => {
  it('is named as the contact when Pro has no price', async () => {
    const { owner } = await createBusiness(server)

    expect(await owner.get('/api/plan')).toMatchObject({ body: { offer: null, operatorEmail: 'recado@demo.test' } })
  })

  it('sets a plan with a command', { timeout: 90_000 }, async () => {
    const { owner } = await createBusiness(server)

    await runSetPlan(owner.email, 'pro')

    expect(await owner.get('/api/plan')).toMatchObject({ body: { plan: 'pro', expiresAt: null } })
  })
})
