import { describe, expect, it } from 'vitest'

import { simulateQuestion, updateAssistantProfile } from '../../../test/factories/assistant.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { buildImageBytes, uploadMedia, VOICE_NOTE_BYTES } from '../../../test/factories/media.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

function postMessages(owner, ...messages) {
  return owner.post('/api/simulator/replies', { messages })
}

async function createBusinessAtDailyLimit() {
  server.clock.setTime('2026-01-10T18:00:00Z')
  const { owner } = await createBusiness(server)
  await Promise.all(Array.from({ length: 100 }, () => simulateQuestion(owner, 'Hola')))
  return owner
}

describe('simulator', () => {
  it('states the hours and cites the guidelines', async () => {
    const { owner } = await createBusiness(server)
    await updateAssistantProfile(owner, { guidelines: 'We open 9–18' })

    expect(await simulateQuestion(owner, 'What are your hours?')).toMatchObject({
      text: 'We open 9–18',
      sources: [{ kind: 'guidelines', title: 'Guidelines', excerpt: 'We open 9–18' }],
    })
  })

  it('uses no quota', async () => {
    const { owner } = await createBusiness(server)

    await simulateQuestion(owner, 'Hola')

    expect((await owner.get('/api/me')).body.business.aiRepliesUsed).toBe(0)
  })

  it('shows an action without writing a customer', async () => {
    const { owner } = await createBusiness(server)
    server.responder.queueToolCall('saveCustomerField', { field: 'name', value: 'Lara' })

    const { actions } = await simulateQuestion(owner, 'Soy Lara')

    expect(actions).toEqual([{ type: 'saveCustomerField', field: 'name', value: 'Lara' }])
    expect((await owner.get('/api/customers')).body.items).toEqual([])
  })

  it('shows the handoff for a keyword', async () => {
    const { owner } = await createBusiness(server)

    expect(await simulateQuestion(owner, 'human')).toMatchObject({ text: null, actions: [{ type: 'handoff', reason: 'keyword' }] })
  })

  it('returns the transcript of a voice note', async () => {
    const { owner } = await createBusiness(server)
    const media = await uploadMedia(owner, VOICE_NOTE_BYTES)
    server.transcriber.queueText('Are you open?')

    expect((await postMessages(owner, { author: 'customer', mediaId: media.id })).body.transcript).toBe('Are you open?')
  })

  it('reuses the description of an earlier image', async () => {
    const { owner } = await createBusiness(server)
    const media = await uploadMedia(owner, await buildImageBytes())

    await postMessages(owner, { author: 'customer', mediaId: media.id, transcript: 'A green mug' }, { author: 'customer', text: 'How much?' })

    expect(server.responder.requests[0].turns[0].text).toBe('(image message: "A green mug")')
  })

  it('refuses the media of another business', async () => {
    const media = await uploadMedia((await createBusiness(server)).owner, await buildImageBytes())
    const { owner } = await createBusiness(server)

    expect((await postMessages(owner, { author: 'customer', mediaId: media.id })).status).toBe(404)
  })

  it('refuses a request that does not end with the customer', async () => {
    const { owner } = await createBusiness(server)

    expect((await postMessages(owner, { author: 'assistant', text: 'Hola' })).status).toBe(400)
  })

  it('refuses the 101st reply of a day', async () => {
    const owner = await createBusinessAtDailyLimit()

    expect((await postMessages(owner, { author: 'customer', text: 'Hola' })).body.code).toBe('simulator_limit_reached')
  })

  it('replies again on the next day', async () => {
    const owner = await createBusinessAtDailyLimit()

    server.clock.advanceTime({ days: 1 })

    expect((await postMessages(owner, { author: 'customer', text: 'Hola' })).status).toBe(200)
  })
})
