import { expect, it } from 'vitest'

import { createConversation, listMessages, sendText } from '../../../test/factories/conversations.ts'
import { uploadMedia } from '../../../test/factories/media.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

it('fails a message whose file cannot be read from storage, and sends the next one', async () => {
  const { owner, business, conversation } = await createConversation(server)
  const media = await uploadMedia(owner, 'Price list', 'prices.txt')
  await owner.post(`/api/conversations/${conversation.id}/messages`, { mediaKey: media.id })
  await sendText(owner, conversation, 'Did you get it?')
  await server.context.integrations.storage.deleteAll(business.id)

  await server.runJobs('deliver-messages')

  expect(await listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }, { status: 'failed' }, { status: 'sent' }])
})
