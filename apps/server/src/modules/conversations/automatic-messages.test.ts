import { describe, expect, it } from 'vitest'

import { createConversation, getConversation } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { sendAutomaticMessage } from './automatic-messages.ts'

const server = await setUpServer()

function sendReceipt({ businessId, customerId }, text = 'Pago recibido') {
  return sendAutomaticMessage(server.context, businessId, { customerId, text, clientMessageId: 'receipt:1' })
}

describe('automatic messages', () => {
  it('sends once for one clientMessageId', async () => {
    const { channel, conversation } = await createConversation(server)

    await Promise.all([sendReceipt(conversation), sendReceipt(conversation)])
    await server.runJobs('deliver-messages')

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ text: 'Pago recibido' }])
  })

  it('leaves the conversation with the assistant', async () => {
    const { owner, conversation } = await createConversation(server)

    await sendReceipt(conversation)

    expect((await getConversation(owner, conversation)).mode).toBe('ai')
  })

  it('reports a closed window', async () => {
    const { conversation } = await createConversation(server)
    server.clock.advanceTime({ hours: 25 })

    expect(await sendReceipt(conversation)).toEqual({ outcome: 'unreachable', reason: 'window_closed' })
  })

  it('splits a text that exceeds the channel\'s limit', async () => {
    const { channel, conversation } = await createConversation(server, { channelKind: 'instagram' })

    await sendReceipt(conversation, `${'ñ'.repeat(400)}\n${'á'.repeat(400)}`)
    await server.runJobs('deliver-messages')

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ text: 'ñ'.repeat(400) }, { text: 'á'.repeat(400) }])
  })
})
