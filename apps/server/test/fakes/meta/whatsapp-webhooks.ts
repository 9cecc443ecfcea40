import { randomUUID } from 'node:crypto'

import type { MetaAccount } from './graph-state.ts'

export type WebhookChannel = Pick<MetaAccount, 'externalAccountId' | 'businessAccountId'> & Partial<Pick<MetaAccount, 'kind'>>

export interface MessageOptions {
  channel: WebhookChannel
  /** The sender's id on the channel. A WhatsApp id is digits without a plus sign. */
  from?: string
  name?: string
  id?: string
  sentAt?: Date
}

interface StatusOptions {
  channel: WebhookChannel
  id: string
  status: string
  graphCode?: number
  correlationId?: unknown
}

function formatTimestamp(time: Date): string {
  return String(Math.floor(time.getTime() / 1000))
}

export function buildWhatsAppWebhook(channel: WebhookChannel, value: object, field = 'messages'): { object: string, entry: object[] } {
  const metadata = { display_phone_number: '525555550100', phone_number_id: channel.externalAccountId }
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: channel.businessAccountId, changes: [{ field, value: { messaging_product: 'whatsapp', metadata, ...value } }] }],
  }
}

/** `fields` holds `type` and its content, and may override any other field of the message. */
export function buildMessageWebhook(options: MessageOptions, fields: object): { object: string, entry: object[] } {
  const { channel, from = '5215555550142', name = 'Lucía Ferrer', id = `wamid.${randomUUID()}`, sentAt = new Date() } = options
  return buildWhatsAppWebhook(channel, {
    contacts: [{ profile: { name }, wa_id: from }],
    messages: [{ from, id, timestamp: formatTimestamp(sentAt), ...fields }],
  })
}

export function buildTextWebhook(options: MessageOptions & { text: string }): { object: string, entry: object[] } {
  return buildMessageWebhook(options, { type: 'text', text: { body: options.text } })
}

export function buildBusinessAppEchoWebhook(options: MessageOptions, text: string): object {
  const { channel, from = '5215555550142', id = `wamid.${randomUUID()}`, sentAt = new Date() } = options
  const echo = { from: '525555550100', to: from, id, timestamp: formatTimestamp(sentAt), type: 'text', text: { body: text } }
  return buildWhatsAppWebhook(channel, { message_echoes: [echo] }, 'smb_message_echoes')
}

export function buildStatusWebhook({ channel, id, status, graphCode, correlationId }: StatusOptions): object {
  return buildWhatsAppWebhook(channel, {
    contacts: [{ wa_id: '5215555550142' }],
    statuses: [{
      id,
      status,
      timestamp: formatTimestamp(new Date()),
      recipient_id: '5215555550142',
      biz_opaque_callback_data: correlationId,
      errors: graphCode && [{ code: graphCode, title: 'Delivery failed' }],
    }],
  })
}
