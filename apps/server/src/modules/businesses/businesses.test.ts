import { describe, expect, it } from 'vitest'

import { BUSINESS_SETUP, createAgent, createBusiness, createUser, updateBusinessRow } from '../../../test/factories/businesses.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('business set-up', () => {
  it('creates a free business owned by the user', async () => {
    const user = await createUser(server)

    await user.post('/api/business', { name: 'Loja Azul', timezone: 'America/Sao_Paulo', currency: 'BRL', country: 'BR', locale: 'pt-BR' })

    expect((await user.get('/api/me')).body).toMatchObject({
      member: { role: 'owner', email: user.email },
      business: { name: 'Loja Azul', timezone: 'America/Sao_Paulo', currency: 'BRL', country: 'BR', locale: 'pt-BR', plan: 'free' },
    })
  })

  it('refuses a second business for one user', async () => {
    const { owner } = await createBusiness(server)

    expect(await owner.post('/api/business', BUSINESS_SETUP)).toMatchObject({ status: 409, body: { code: 'already_member' } })
  })

  it.each([['timezone', 'Mars/Olympus'], ['currency', 'ABC'], ['country', 'ZZ'], ['name', ' ']])('names an invalid %s', async (field, value) => {
    const user = await createUser(server)

    const response = await user.post('/api/business', { ...BUSINESS_SETUP, [field]: value })

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } })
  })
})

describe('business profile', () => {
  it('changes only the given field', async () => {
    const { owner } = await createBusiness(server)

    const { body } = await owner.patch('/api/business', { name: 'Clínica Luna' })

    expect(body).toMatchObject({ name: 'Clínica Luna', currency: 'MXN' })
  })

  it('refuses to change a locked currency', async () => {
    const { owner, business } = await createBusiness(server)
    await updateBusinessRow(server, business.id, { isCurrencyLocked: true })

    expect(await owner.patch('/api/business', { currency: 'USD' })).toMatchObject({ status: 409, body: { code: 'currency_locked' } })
  })

  it('refuses a name that contains U+0000', async () => {
    const { owner } = await createBusiness(server)

    expect(await owner.patch('/api/business', { name: 'a\0b' })).toMatchObject({ status: 400 })
  })

  it('forbids an agent to change it', async () => {
    const { business } = await createBusiness(server)
    const agent = await createAgent(server, business)

    expect(await agent.patch('/api/business', { name: 'Clínica Luna' })).toMatchObject({ status: 403 })
  })
})
