import { randomUUID } from 'node:crypto'

import type { MessageOptions, WebhookChannel } from './whatsapp-webhooks.ts'

export const DEFAULT_SCOPED_ID = '9100200300400501'

function buildEnvelope(channel: WebhookChannel, entryFields: object): { object: string, entry: object[] } {
  return { object: channel.kind === 'instagram' ? 'instagram' : 'page', entry: [{ id: channel.externalAccountId, time: Date.now(), ...entryFields }] }
}

/** An event from the customer. `fields` holds `message`, `read`, `reaction` or the like. */
export function buildMessagingWebhook(options: MessageOptions, fields: object, listName = 'messaging'): { object: string, entry: object[] } {
  const { channel, from = DEFAULT_SCOPED_ID, sentAt = new Date() } = options
  const item = { sender: { id: from }, recipient: { id: channel.externalAccountId }, timestamp: sentAt.getTime(), ...fields }
  return buildEnvelope(channel, { [listName]: [item] })
}

export function buildDirectMessageWebhook(options: MessageOptions, message: object): object {
  return buildMessagingWebhook(options, { message: { mid: options.id ?? `m_${randomUUID()}`, ...message } })
}

/** `options.from` is the customer, who is the recipient of an echo. */
export function buildEchoWebhook({ channel, from = DEFAULT_SCOPED_ID, id = `m_${randomUUID()}`, sentAt }: MessageOptions, message: object): object {
  return buildMessagingWebhook({ channel, from: channel.externalAccountId, sentAt }, {
    recipient: { id: from },
    message: { mid: id, is_echo: true, ...message },
  })
}
