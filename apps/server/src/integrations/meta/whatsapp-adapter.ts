import { z } from 'zod'

import type { AccountProfile, ChannelAccess, ChannelAdapter, OutboundMessage, SendResult } from './channel-adapter.ts'
import type { GraphClient } from './graph-client.ts'
import { GraphError, GraphUnavailableError } from './graph-client.ts'
import { classifyWhatsAppError } from './whatsapp-errors.ts'

const INVALID_PARAMETER_CODE = 100

const phoneNumberListSchema = z.object({
  data: z.array(z.object({ id: z.string(), display_phone_number: z.string(), verified_name: z.string().optional() })),
})
const graphNodeSchema = z.object({ id: z.string() })
const sendResponseSchema = z.object({ messages: z.tuple([graphNodeSchema]) })

async function connectAccount(graphClient: GraphClient, access: ChannelAccess): Promise<AccountProfile> {
  const app = await graphClient.sendRequest({ path: '/app', access, responseSchema: graphNodeSchema })
  const phoneNumbers = await graphClient.sendRequest({
    path: `/${access.businessAccountId}/phone_numbers`,
    query: { limit: 100 },
    access,
    responseSchema: phoneNumberListSchema,
  })
  const phoneNumber = phoneNumbers.data.find(({ id }) => id === access.externalAccountId)
  if (!phoneNumber) {
    throw new GraphError(INVALID_PARAMETER_CODE)
  }
  await graphClient.sendRequest({ method: 'POST', path: `/${access.businessAccountId}/subscribed_apps`, access, responseSchema: z.unknown() })
  return {
    appId: app.id,
    displayName: phoneNumber.verified_name ?? phoneNumber.display_phone_number,
    handle: phoneNumber.display_phone_number,
  }
}

/** Without the plus sign Meta prepends the business's country code. A business-scoped user id has its own field. */
function buildRecipientFields(recipientId: string): { to: string } | { recipient: string } {
  return /^\d+$/.test(recipientId) ? { to: `+${recipientId}` } : { recipient: recipientId }
}

async function sendMessage(graphClient: GraphClient, access: ChannelAccess, message: OutboundMessage): Promise<SendResult> {
  try {
    const response = await graphClient.sendRequest({
      method: 'POST',
      path: `/${access.externalAccountId}/messages`,
      body: {
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        ...buildRecipientFields(message.recipientId),
        type: 'text',
        text: { body: message.text },
        biz_opaque_callback_data: message.correlationId,
      },
      access,
      responseSchema: sendResponseSchema,
    })
    return { outcome: 'accepted', externalId: response.messages[0].id }
  }
  catch (error) {
    if (error instanceof GraphError) {
      return { outcome: 'rejected', ...classifyWhatsAppError(error.code) }
    }
    if (error instanceof GraphUnavailableError) {
      return error.wasRequestSent ? { outcome: 'unknown' } : { outcome: 'rejected', errorCode: 'provider_unavailable', isRetryable: true }
    }
    throw error
  }
}

export function createWhatsAppAdapter(graphClient: GraphClient): ChannelAdapter {
  return {
    connectAccount: access => connectAccount(graphClient, access),
    sendMessage: (access, message) => sendMessage(graphClient, access, message),
  }
}
