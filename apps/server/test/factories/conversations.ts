import type { Conversation } from '@recado/contracts/conversations'
import type { Message } from '@recado/contracts/messages'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import type { CustomerFile, CustomerMessage } from '../fakes/meta/customer-messages.ts'
import { prepareCustomerWebhook } from '../fakes/meta/customer-messages.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import type { MessageOptions } from '../fakes/meta/whatsapp-webhooks.ts'
import type { TestServer } from '../test-server.ts'
import type { ConnectedBusiness, ConnectedBusinessOptions } from './channels.ts'
import { createConnectedBusiness } from './channels.ts'

/** Delivers a customer's message on any channel, sent at the time of the server's clock. */
export async function receiveText(server: TestServer, options: CustomerMessage): Promise<void> {
  const response = await postWebhook(server, prepareCustomerWebhook(server.meta, { ...options, sentAt: new Date(options.sentAt ?? server.clock.now()) }))
  if (!response.ok) {
    throw new Error(`The webhook failed with HTTP status ${response.status}`)
  }
}

/** `bytes` can also be the JSON form of a Buffer, in which the phone app's tests pass it. */
export async function receiveMedia(
  server: TestServer,
  { type, bytes, fileName, caption, ...options }: MessageOptions & CustomerFile & { caption?: string },
): Promise<void> {
  await receiveText(server, { ...options, text: caption, file: { type, bytes: Buffer.from(bytes), fileName } })
}

export async function listConversations(member: ApiClient, queryString = ''): Promise<Conversation[]> {
  const { items } = await requireSuccess(member.get(`/api/conversations?${queryString}`))
  return items
}

export async function getConversation(member: ApiClient, conversation: { id: string }): Promise<Conversation> {
  return requireSuccess(member.get(`/api/conversations/${conversation.id}`))
}

/** Oldest first. */
export async function listMessages(member: ApiClient, conversation: { id: string }): Promise<Message[]> {
  const { items } = await requireSuccess(member.get(`/api/conversations/${conversation.id}/messages?limit=100`))
  return items.toReversed()
}

export async function sendText(member: ApiClient, conversation: { id: string }, text: string): Promise<Message> {
  return requireSuccess(member.post(`/api/conversations/${conversation.id}/messages`, { text }))
}

/** A connected business with one conversation in AI mode, whose message "Hola" has a queued reply job. */
export async function createConversation(server: TestServer, options?: ConnectedBusinessOptions): Promise<ConnectedBusiness & { conversation: Conversation }> {
  const connectedBusiness = await createConnectedBusiness(server, options)
  await receiveText(server, { channel: connectedBusiness.channel, text: 'Hola' })
  const { items: [conversation] } = await requireSuccess(connectedBusiness.owner.get('/api/conversations'))
  return { ...connectedBusiness, conversation }
}
