import { describe, expect, it } from 'vitest'

import { updateAssistantProfile } from '../../../test/factories/assistant.ts'
import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { createItem } from '../../../test/factories/catalog.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('assistant profile', () => {
  it('has defaults in the language of the business', async () => {
    const { owner } = await createBusiness(server, { locale: 'pt-BR' })

    expect((await owner.get('/api/assistant-profile')).body.handoffKeywords).toEqual(['humano', 'atendente', 'pessoa de verdade'])
  })

  it.each([
    ['4,001 characters of guidelines', { guidelines: 'a'.repeat(4001) }],
    ['21 categories', { categories: Array.from({ length: 21 }, (_, index) => `Category ${index}`) }],
  ])('refuses %s', async (_title, changes) => {
    const { owner } = await createBusiness(server)

    await expect(updateAssistantProfile(owner, changes)).rejects.toThrow('invalid_request')
  })

  it('keeps the switches when the body omits them', async () => {
    const { owner } = await createBusiness(server)
    await updateAssistantProfile(owner, { canBook: false })

    const { body } = await owner.put('/api/assistant-profile', {
      name: 'Sol',
      tone: 'formal',
      guidelines: '',
      handoffKeywords: [],
      collectFields: [],
      categories: [],
    })

    expect(body).toMatchObject({ name: 'Sol', canBook: false, canTakeOrders: true })
  })

  it('lists what a new business lacks for booking and for orders', async () => {
    const { owner } = await createBusiness(server)

    expect((await owner.get('/api/assistant-profile/missing-requirements')).body).toEqual({
      booking: ['hours', 'service'],
      orders: ['product', 'paymentProvider'],
    })
  })

  it('requires a payment provider for booking a prepaid service', async () => {
    const { owner } = await createBusiness(server)
    await createItem(owner, { kind: 'service', durationMin: 30, isPrepaid: true })

    expect((await owner.get('/api/assistant-profile/missing-requirements')).body.booking).toEqual(['hours', 'paymentProvider'])
  })

  it.each([
    [null, ['hours', 'videoLink']],
    ['https://meet.example.com/sol', ['hours']],
  ])('for an online service with the video link %s requires %j', async (videoLink, expectedRequirements) => {
    const { owner } = await createBusiness(server)
    await createItem(owner, { kind: 'service', durationMin: 30, isOnline: true, videoLink })

    expect((await owner.get('/api/assistant-profile/missing-requirements')).body.booking).toEqual(expectedRequirements)
  })

  it('refuses a change by an agent', async () => {
    const { owner, business } = await createBusiness(server)
    const { body: profile } = await owner.get('/api/assistant-profile')
    const agent = await createAgent(server, business)

    expect((await agent.put('/api/assistant-profile', profile)).status).toBe(403)
  })
})
