import { subMinutes } from 'date-fns/subMinutes'

import { PROFILE_QUEUE } from '../../src/modules/conversations/queues.ts'
import { requireSuccess } from '../../test/api-client.ts'
import { receiveMedia, receiveText, sendText } from '../../test/factories/conversations.ts'
import { VOICE_NOTE_BYTES } from '../../test/factories/media.ts'
import { buildReadWebhook } from '../../test/fakes/meta/customer-messages.ts'
import type { SentMessage } from '../../test/fakes/meta/graph-state.ts'
import { postWebhook } from '../../test/fakes/meta/webhook-delivery.ts'
import type { TestServer } from '../../test/test-server.ts'
import { DEMO_ACCOUNTS } from '../fixtures.ts'
import { standInResponder } from '../responder/stand-in-responder.ts'
import type { SampleConversation, SampleExchange } from './sample-conversations.ts'
import { SAMPLE_CONVERSATIONS } from './sample-conversations.ts'
import { drawSamplePhoto } from './sample-photo.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

async function receiveSample(
  server: TestServer,
  { name, senderId, channelKind = 'whatsapp' }: SampleConversation,
  { customerText, media }: SampleExchange,
): Promise<void> {
  const sender = { channel: DEMO_ACCOUNTS[channelKind], from: senderId, name }
  if (media === 'audio') {
    server.transcriber.queueText(customerText)
    await receiveMedia(server, { ...sender, type: 'audio', bytes: VOICE_NOTE_BYTES })
  }
  else if (media === 'image') {
    server.describer.queueText('A blue shaker bottle on a table.')
    await receiveMedia(server, { ...sender, type: 'image', bytes: await drawSamplePhoto(), caption: customerText })
  }
  else {
    await receiveText(server, { ...sender, text: customerText })
  }
  await server.runJobs(PROFILE_QUEUE.name)
}

export async function seedConversation(server: TestServer, { owner }: DemoBusiness, sample: SampleConversation): Promise<void> {
  server.clock.setTime(subMinutes(new Date(), sample.ageMinutes))
  for (const exchange of sample.exchanges) {
    const { assistantText, agentText, usesTools } = exchange
    await receiveSample(server, sample, exchange)
    const { items: [conversation] } = await requireSuccess(owner.get(`/api/conversations?search=${sample.name}`))
    const path = `/api/conversations/${conversation.id}`
    await requireSuccess(owner.patch(path, { category: sample.category, mode: assistantText || usesTools ? 'ai' : 'human' }))
    if (assistantText) {
      server.responder.scriptNextReply(async () => ({ text: assistantText, citedSourceIds: ['S1'] }))
    }
    if (usesTools) {
      server.responder.scriptNextReply(standInResponder.generateReply)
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

export async function markMessagesRead(server: TestServer, messages: SentMessage[]): Promise<void> {
  for (const message of messages.filter(({ body }) => body.type !== 'template')) {
    await postWebhook(server, buildReadWebhook(message))
  }
}

export async function seedConversations(server: TestServer, demo: DemoBusiness): Promise<void> {
  for (const sample of SAMPLE_CONVERSATIONS) {
    await seedConversation(server, demo, sample)
  }
  server.clock.resetState()
  await markMessagesRead(server, server.meta.state.sentMessages)
}
