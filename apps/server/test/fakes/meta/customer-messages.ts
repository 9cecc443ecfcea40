import type { FakeGraphServer } from './graph-server.ts'
import type { SentButton, SentMessage } from './graph-state.ts'
import { buildDirectMessageWebhook, buildEchoWebhook, buildMessagingWebhook, DEFAULT_SCOPED_ID } from './messenger-webhooks.ts'
import type { MessageOptions } from './whatsapp-webhooks.ts'
import { buildBusinessAppEchoWebhook, buildMessageWebhook, buildStatusWebhook } from './whatsapp-webhooks.ts'

export interface CustomerFile {
  type: 'image' | 'audio' | 'video' | 'document' | 'sticker'
  bytes: Uint8Array
  fileName?: string
}

export interface CustomerMessage extends MessageOptions {
  text?: string
  file?: CustomerFile
}

/** Makes the customer's file and profile available on the fake Graph server, and builds the webhook of the message's channel. */
export function prepareCustomerWebhook(meta: FakeGraphServer, { text, file, ...options }: CustomerMessage): object {
  const { channel: { kind = 'whatsapp' }, from = DEFAULT_SCOPED_ID, name } = options
  const media = file && { ...file, ...meta.addFile(file.bytes) }
  if (kind === 'whatsapp') {
    const type = media?.type ?? 'text'
    return buildMessageWebhook(options, { type, [type]: media ? { id: media.id, caption: text, filename: media.fileName } : { body: text } })
  }
  if (name) {
    meta.state.profileNames.set(from, name)
  }
  const attachments = media && [{ type: media.type === 'document' ? 'file' : media.type, payload: { url: media.url } }]
  return buildDirectMessageWebhook(options, { text, attachments })
}

/** The customer's tap on a button of a message. */
export function buildButtonTapWebhook({ id, account, recipientId, body }: SentMessage, { title, payload }: SentButton, sentAt = new Date()): object {
  const options = { channel: account, from: recipientId, sentAt }
  if (account.kind !== 'whatsapp') {
    return buildDirectMessageWebhook(options, { text: title, quick_reply: { payload } })
  }
  const fields = body.type === 'template'
    ? { type: 'button', button: { text: title, payload } }
    : { type: 'interactive', interactive: { type: 'button_reply', button_reply: { id: payload, title } } }
  return buildMessageWebhook(options, { ...fields, context: { id } })
}

/** The notice that the customer has read a message. */
export function buildReadWebhook({ id, account, recipientId }: SentMessage): object {
  if (account.kind === 'whatsapp') {
    return buildStatusWebhook({ channel: account, id, status: 'read' })
  }
  return buildMessagingWebhook({ channel: account, from: recipientId }, { read: account.kind === 'instagram' ? { mid: id } : { watermark: Date.now() } })
}

/** A reply that the owner sent to the customer `options.from` with the WhatsApp Business app or Meta's inbox. */
export function buildExternalReplyWebhook(options: MessageOptions, text: string): object {
  return options.channel.kind === 'whatsapp' ? buildBusinessAppEchoWebhook(options, text) : buildEchoWebhook(options, { text })
}
