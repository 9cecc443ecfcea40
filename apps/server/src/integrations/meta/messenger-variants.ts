import type { MessengerVariant } from './messenger-adapter.ts'

const RESPONSE_ID_PREFIX = 'new_ig_dm_item:'
const WEBHOOK_ID_PREFIX = 'ig_dm_item:'

/** Both ids are base64 with `Z / + =` written as `ZA ZB ZC ZD`, and decoded they differ only in their prefix. */
function convertInstagramMessageId(messageId: string): string {
  const base64 = messageId.replaceAll('ZD', '=').replaceAll('ZC', '+').replaceAll('ZB', '/').replaceAll('ZA', 'Z')
  const decodedId = Buffer.from(base64, 'base64').toString()
  if (!decodedId.startsWith(RESPONSE_ID_PREFIX)) {
    return messageId
  }
  const webhookBase64 = Buffer.from(decodedId.replace(RESPONSE_ID_PREFIX, WEBHOOK_ID_PREFIX)).toString('base64')
  return webhookBase64.replaceAll('Z', 'ZA').replaceAll('/', 'ZB').replaceAll('+', 'ZC').replaceAll('=', 'ZD')
}

export const MESSENGER_VARIANT: MessengerVariant = {
  platform: 'messenger',
  profileFields: 'name',
  subscribedFields: 'messages,message_echoes,message_deliveries,message_reads,message_reactions,message_edits,messaging_postbacks,standby',
  hasMetadata: true,
  getWebhookMessageId: messageId => messageId,
}

export const INSTAGRAM_VARIANT: MessengerVariant = {
  platform: 'instagram',
  profileFields: 'name,username',
  subscribedFields: 'messages,message_reactions,messaging_seen,messaging_postbacks',
  hasMetadata: false,
  getWebhookMessageId: convertInstagramMessageId,
}
