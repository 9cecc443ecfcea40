import { getPhoneKey } from '@recado/contracts/phone-key'
import { z } from 'zod'

import type { AccountProfile, ChannelAccess, ChannelAdapter, OutboundFile, OutboundMessage, SendResult, UploadedAttachment } from './channel-adapter.ts'
import type { GraphAccess, GraphClient } from './graph-client.ts'
import { GraphError, graphNodeSchema, INVALID_PARAMETER_CODE } from './graph-client.ts'
import type { MediaDownloader } from './media-download.ts'
import { captureSendResult } from './send-result.ts'
import { buildSendComponents } from './template-components.ts'
import { classifyWhatsAppError } from './whatsapp-errors.ts'

const MAX_INTERACTIVE_TEXT_LENGTH = 1024

const phoneNumberSchema = z
  .object({ id: z.string(), display_phone_number: z.string(), verified_name: z.string().optional() })
  .transform(number => ({
    externalAccountId: number.id,
    displayName: number.verified_name ?? number.display_phone_number,
    handle: number.display_phone_number,
  }))
const sendResponseSchema = z.object({ messages: z.tuple([graphNodeSchema]) }).transform(response => response.messages[0].id)

export async function listPhoneNumbers(
  graphClient: GraphClient,
  access: GraphAccess,
  businessAccountId: string | null,
): Promise<z.infer<typeof phoneNumberSchema>[]> {
  return graphClient.listItems({ path: `/${businessAccountId}/phone_numbers`, access, responseSchema: phoneNumberSchema })
}

async function connectAccount(graphClient: GraphClient, access: ChannelAccess): Promise<AccountProfile> {
  const app = await graphClient.sendRequest({ path: '/app', access, responseSchema: graphNodeSchema })
  const phoneNumbers = await listPhoneNumbers(graphClient, access, access.businessAccountId)
  const phoneNumber = phoneNumbers.find(({ externalAccountId }) => externalAccountId === access.externalAccountId)
  if (!phoneNumber) {
    throw new GraphError(INVALID_PARAMETER_CODE)
  }
  await graphClient.sendRequest({ method: 'POST', path: `/${access.businessAccountId}/subscribed_apps`, access, responseSchema: z.unknown() })
  return { appId: app.id, displayName: phoneNumber.displayName, handle: phoneNumber.handle }
}

function isPhoneNumber(recipientId: string): boolean {
  return /^\d+$/.test(recipientId)
}

function buildMediaFields({ type, externalId, fileName, mime }: UploadedAttachment, text: string | null): object {
  return {
    type,
    [type]: {
      id: externalId,
      ...text && { caption: text },
      ...type === 'document' && { filename: fileName },
      ...mime.startsWith('audio/ogg') && { voice: true },
    },
  }
}

function buildContentFields({ text, attachment, template, buttons = [] }: OutboundMessage): object {
  if (template) {
    const components = buildSendComponents(template, attachment && buildMediaFields(attachment, null), buttons)
    return { type: 'template', template: { name: template.name, language: { code: template.language }, components } }
  }
  if (attachment) {
    return buildMediaFields(attachment, text)
  }
  if (buttons.length > 0 && text && text.length <= MAX_INTERACTIVE_TEXT_LENGTH) {
    const action = { buttons: buttons.map(({ payload, title }) => ({ type: 'reply', reply: { id: payload, title } })) }
    return { type: 'interactive', interactive: { type: 'button', body: { text }, action } }
  }
  return { type: 'text', text: { body: text } }
}

async function postMessage(graphClient: GraphClient, access: ChannelAccess, message: OutboundMessage): Promise<SendResult> {
  const { recipientId, correlationId } = message
  const body = {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    // Without the plus sign Meta prepends the business's country code. A business-scoped user id has its own field.
    ...isPhoneNumber(recipientId) ? { to: `+${recipientId}` } : { recipient: recipientId },
    ...buildContentFields(message),
    biz_opaque_callback_data: correlationId,
  }
  const request = graphClient.sendRequest({ method: 'POST', path: `/${access.externalAccountId}/messages`, body, access, responseSchema: sendResponseSchema })
  return captureSendResult(request, classifyWhatsAppError)
}

/** The allow list of a test number holds Argentine and Mexican numbers without the mobile digit that their WhatsApp ids have. */
async function sendMessage(graphClient: GraphClient, access: ChannelAccess, message: OutboundMessage): Promise<SendResult> {
  const result = await postMessage(graphClient, access, message)
  const shortNumber = getPhoneKey(message.recipientId)
  const hasShortForm = isPhoneNumber(message.recipientId) && shortNumber !== message.recipientId
  if (result.outcome === 'rejected' && result.errorCode === 'recipient_not_allowed' && hasShortForm) {
    return postMessage(graphClient, access, { ...message, recipientId: shortNumber })
  }
  return result
}

async function uploadFile(graphClient: GraphClient, access: ChannelAccess, { file }: OutboundFile): Promise<SendResult> {
  const body = new FormData()
  body.set('messaging_product', 'whatsapp')
  body.set('type', file.type)
  body.set('file', file)
  const request = graphClient.sendRequest({ method: 'POST', path: `/${access.externalAccountId}/media`, body, access, responseSchema: graphNodeSchema })
  return captureSendResult(request.then(({ id }) => id), classifyWhatsAppError)
}

export function createWhatsAppAdapter(graphClient: GraphClient, downloadMedia: MediaDownloader): ChannelAdapter {
  return {
    connectAccount: access => connectAccount(graphClient, access),
    sendMessage: (access, message) => sendMessage(graphClient, access, message),
    uploadFile: (access, file) => uploadFile(graphClient, access, file),
    async downloadFile(access, mediaId) {
      // The URL lasts five minutes, so every attempt resolves a new one.
      const { url } = await graphClient.sendRequest({ path: `/${encodeURIComponent(mediaId)}`, access, responseSchema: z.object({ url: z.url() }) })
      return downloadMedia(url, access.accessToken)
    },
  }
}
