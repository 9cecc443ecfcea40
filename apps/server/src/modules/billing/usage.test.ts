import { messages } from '@recado/db/schema'
import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { createConversation, sendText } from '../../../test/factories/conversations.ts'
import { importKnowledgeFile } from '../../../test/factories/knowledge.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('usage', () => {
  it('compares each resource with the limit of the plan', async () => {
    const { owner } = await createConversation(server)
    await importKnowledgeFile(server, owner, 'hours.txt', 'We open at nine.')
    await server.runJobs()

    expect(await requireSuccess(owner.get('/api/usage'))).toMatchObject({
      aiReplies: { used: 1, limit: 300 },
      channels: { used: 1, limit: 1 },
      knowledgeBytes: { used: 16 },
    })
  })

  it('counts the billable messages of the current period only', async () => {
    const { owner, conversation } = await createConversation(server)
    const oldMessage = await sendText(owner, conversation, 'Old')
    const newMessage = await sendText(owner, conversation, 'New')
    await server.context.database.update(messages).set({ isBillable: true, createdAt: new Date('2020-01-01') }).where(eq(messages.id, oldMessage.id))
    await server.context.database.update(messages).set({ isBillable: true }).where(eq(messages.id, newMessage.id))

    expect(await owner.get('/api/usage')).toMatchObject({ body: { billableMessageCount: 1 } })
  })
})
