import { z } from 'zod'

import type { AccountProfile, ChannelAccess, ChannelAdapter, OutboundFile, OutboundMessage, SendResult } from './channel-adapter.ts'
import type { GraphClient } from './graph-client.ts'
import { graphNodeSchema } from './graph-client.ts'
import type { MediaDownloader } from './media-download.ts'
import { classifyMessengerError } from './messenger-errors.ts'
import { captureSendResult } from './send-result.ts'
import { optionalTextSchema } from './webhook-schemas.ts'

/** What differs between the two channels of the Messenger Platform. */
export interface MessengerVariant {
  platform: 'messenger' | 'instagram'
  profileFields: string
  subscribedFields: string
  /** Whether `message.metadata` is accepted and returned in the echo. */
  hasMetadata: boolean
  /** The id under which webhooks name the message that a send response calls `messageId`. */
  getWebhookMessageId: (messageId: string) => string
}

export const accountProfileSchema = z
  .object({ id: z.string(), name: optionalTextSchema, username: optionalTextSchema })
  .transform(({ id, name, username }) => ({ externalAccountId: id, displayName: name ?? username ?? id, handle: username && `@${username}` }))

const contactNameSchema = z.object({ name: optionalTextSchema, username: optionalTextSchema }).transform(({ name, username }) => name ?? username)

function getAttachmentType({ type }: Pick<OutboundFile, 'type'>): string {
  return type === 'document' ? 'file' : type
}

export function createMessengerAdapter(graphClient: GraphClient, downloadMedia: MediaDownloader, variant: MessengerVariant): ChannelAdapter {
  async function connectAccount(access: ChannelAccess): Promise<AccountProfile> {
    const path = `/${access.externalAccountId}`
    const app = await graphClient.sendRequest({ path: '/app', access, responseSchema: graphNodeSchema })
    const { displayName, handle } = await graphClient.sendRequest({
      path,
      query: { fields: variant.profileFields },
      access,
      responseSchema: accountProfileSchema,
    })
    const query = { subscribed_fields: variant.subscribedFields }
    await graphClient.sendRequest({ method: 'POST', path: `${path}/subscribed_apps`, query, access, responseSchema: z.unknown() })
    return { appId: app.id, displayName, handle }
  }

  async function sendMessage(access: ChannelAccess, { recipientId, correlationId, text, attachment, buttons = [] }: OutboundMessage): Promise<SendResult> {
    const textContent = { text, ...buttons.length > 0 && { quick_replies: buttons.map(button => ({ content_type: 'text', ...button })) } }
    const content = attachment ? { attachment: { type: getAttachmentType(attachment), payload: { attachment_id: attachment.externalId } } } : textContent
    const request = graphClient.sendRequest({
      method: 'POST',
      path: `/${access.externalAccountId}/messages`,
      body: { recipient: { id: recipientId }, messaging_type: 'RESPONSE', message: { ...content, ...variant.hasMetadata && { metadata: correlationId } } },
      access,
      responseSchema: z.object({ message_id: z.string() }),
    })
    return captureSendResult(request.then(response => variant.getWebhookMessageId(response.message_id)), classifyMessengerError)
  }

  async function uploadFile(access: ChannelAccess, outboundFile: OutboundFile): Promise<SendResult> {
    const body = new FormData()
    body.set('platform', variant.platform)
    body.set('message', JSON.stringify({ attachment: { type: getAttachmentType(outboundFile), payload: { is_reusable: true } } }))
    // The Attachment Upload API does not support file names with non-ASCII characters.
    body.set('filedata', outboundFile.file, outboundFile.file.name.normalize('NFD').replaceAll(/\P{ASCII}/gu, ''))
    const path = `/${access.externalAccountId}/message_attachments`
    const request = graphClient.sendRequest({ method: 'POST', path, body, access, responseSchema: z.object({ attachment_id: z.string() }) })
    return captureSendResult(request.then(response => response.attachment_id), classifyMessengerError)
  }

  async function fetchContactName(access: ChannelAccess, recipientId: string): Promise<string | null> {
    return graphClient.sendRequest({
      path: `/${encodeURIComponent(recipientId)}`,
      query: { fields: variant.profileFields },
      access,
      responseSchema: contactNameSchema,
    })
  }

  return { connectAccount, sendMessage, uploadFile, fetchContactName, downloadFile: (_access, url) => downloadMedia(url) }
}
