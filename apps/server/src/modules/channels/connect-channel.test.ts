import { channels } from '@recado/db/schema'
import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { buildChannelCredentials, createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createConversation, listMessages, receiveText } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('connecting WhatsApp with manual credentials', () => {
  it('connects the number under the name that Meta reports', async () => {
    const { owner } = await createBusiness(server)

    const response = await owner.post('/api/channels', buildChannelCredentials(server.meta.addAccount({ displayName: 'Loja Azul' })))

    expect(response).toMatchObject({ status: 201, body: { kind: 'whatsapp', status: 'connected', displayName: 'Loja Azul' } })
  })

  it.each(['accessToken', 'appSecret', 'externalAccountId', 'businessAccountId'])('refuses a wrong %s', async (field) => {
    const { owner } = await createBusiness(server)

    const response = await owner.post('/api/channels', { ...buildChannelCredentials(server.meta.addAccount()), [field]: '123' })

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_channel_credentials' } })
  })

  it('distinguishes an outage from wrong credentials', async () => {
    const { owner } = await createBusiness(server)
    server.meta.dropNextResponse('/app')

    const response = await owner.post('/api/channels', buildChannelCredentials(server.meta.addAccount()))

    expect(response).toMatchObject({ status: 503, body: { code: 'provider_unavailable' } })
  })

  it('stores the token encrypted', async () => {
    const { channel } = await createConnectedBusiness(server)

    expect(JSON.stringify(await server.context.database.select().from(channels))).not.toContain(channel.accessToken)
  })

  it('refuses a number that another business has connected', async () => {
    const { channel } = await createConnectedBusiness(server)
    const { owner: otherOwner } = await createBusiness(server)

    expect(await otherOwner.post('/api/channels', buildChannelCredentials(channel))).toMatchObject({ status: 409, body: { code: 'channel_in_use' } })
  })

  it('refuses a second channel on the free plan', async () => {
    const { owner } = await createConnectedBusiness(server)

    const response = await owner.post('/api/channels', buildChannelCredentials(server.meta.addAccount()))

    expect(response).toMatchObject({ status: 409, body: { code: 'channel_limit_reached' } })
  })

  it('continues a conversation after disconnecting and reconnecting', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await owner.delete(`/api/channels/${channel.id}`)
    await owner.post('/api/channels', buildChannelCredentials(channel))
    await receiveText(server, { channel, text: 'Sigo aquí' })

    expect(await listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }, { text: 'Sigo aquí' }])
  })
})
