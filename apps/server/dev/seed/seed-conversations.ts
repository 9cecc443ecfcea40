import { subMinutes } from 'date-fns/subMinutes'

import { requireSuccess } from '../../test/api-client.ts'
import { receiveText, sendText } from '../../test/factories/conversations.ts'
import { postWebhook } from '../../test/fakes/meta/webhook-delivery.ts'
import { buildStatusWebhook } from '../../test/fakes/meta/whatsapp-webhooks.ts'
import type { TestServer } from '../../test/test-server.ts'
import type { SampleConversation } from './sample-conversations.ts'
import { SAMPLE_CONVERSATIONS } from './sample-conversations.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

async function seedConversation(server: TestServer, { owner, whatsApp }: DemoBusiness, sample: SampleConversation): Promise<void> {
  server.clock.setTime(subMinutes(new Date(), sample.ageMinutes))
  for (const { customerText, assistantText, agentText } of sample.exchanges) {
    await receiveText(server, { channel: whatsApp, from: sample.senderId, name: sample.name, text: customerText })
    const { items: [conversation] } = await requireSuccess(owner.get(`/api/conversations?search=${sample.senderId}`))
    const path = `/api/conversations/${conversation.id}`
    await requireSuccess(owner.patch(path, { category: sample.category, mode: assistantText ? 'ai' : 'human' }))
    if (assistantText) {
      server.responder.scriptNextReply(async () => ({ text: assistantText, citedSourceIds: ['S1'] }))
    }
    if (agentText) {
      await sendText(owner, conversation, agentText)
    }
    await server.runJobs()
    if (sample.isRead) {
      await requireSuccess(owner.post(`${path}/read`))
    }
    server.clock.advanceTime({ minutes: 1 })
  }
}

export async function seedConversations(server: TestServer, demo: DemoBusiness): Promise<void> {
  for (const sample of SAMPLE_CONVERSATIONS) {
    await seedConversation(server, demo, sample)
  }
  server.clock.resetState()
  for (const { id } of server.meta.listSentMessages(demo.whatsApp)) {
    await postWebhook(server, buildStatusWebhook({ channel: demo.whatsApp, id, status: 'read' }))
  }
}
