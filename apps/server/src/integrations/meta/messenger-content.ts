import type { MessageDetails } from '@recado/contracts/message-content'
import type { MessageType } from '@recado/contracts/messages'
import { z } from 'zod'

import type { MessageContent } from './channel-events.ts'
import { UNSUPPORTED_CONTENT } from './channel-events.ts'
import { createBatchSchema, joinLines, optionalExternalIdSchema, optionalTextSchema, optionalUrlSchema } from './webhook-schemas.ts'

const MEDIA_TYPES = new Map<string, MessageType>([['image', 'image'], ['audio', 'audio'], ['video', 'video'], ['file', 'document'], ['sticker', 'sticker']])

const attachmentSchema = z.object({
  type: z.string(),
  payload: z.object({ url: optionalUrlSchema, story_media_url: optionalUrlSchema, title: optionalTextSchema, sticker_id: z.unknown().optional() }).nullish(),
})

export const contentFieldsSchema = z.object({
  text: optionalTextSchema,
  attachments: createBatchSchema(attachmentSchema),
  quick_reply: z.object({ payload: optionalTextSchema }).optional().catch(undefined),
  reply_to: z.object({ mid: optionalExternalIdSchema, story: z.object({ url: optionalUrlSchema }).optional() }).optional().catch(undefined),
  referral: z.object({ source: optionalTextSchema }).optional().catch(undefined),
})
type ContentFields = z.infer<typeof contentFieldsSchema>

function convertAttachment({ type, payload }: z.infer<typeof attachmentSchema>): MessageContent {
  const mediaType = payload?.sticker_id ? 'sticker' : MEDIA_TYPES.get(type)
  if (mediaType && payload?.url) {
    const fileName = mediaType === 'document' ? new URL(payload.url).pathname.split('/').at(-1) : null
    return { type: mediaType, text: null, mediaSource: { reference: payload.url, fileName: fileName || null } }
  }
  if (type === 'story_mention') {
    return { type: 'text', text: null, details: { origin: 'story_mention', originUrl: payload?.url } }
  }
  // A shared link, post, reel or story.
  const link = joinLines([payload?.title, payload?.url ?? payload?.story_media_url])
  return link ? { type: 'text', text: link } : UNSUPPORTED_CONTENT
}

function getOriginDetails({ reply_to, referral }: ContentFields): MessageDetails {
  if (reply_to?.story) {
    return { origin: 'story_reply', originUrl: reply_to.story.url }
  }
  return referral?.source === 'ADS' ? { origin: 'ad' } : {}
}

/** One item for the text, and one for each attachment. */
export function convertMessengerContents(message: ContentFields): MessageContent[] {
  // Beside a text, a fallback attachment is only the preview of a link in that text.
  const contents = message.attachments.filter(({ type }) => type !== 'fallback' || !message.text).map(convertAttachment)
  if (message.text) {
    contents.unshift({ type: 'text', text: message.text, replyPayload: message.quick_reply?.payload })
  }
  const [firstContent = UNSUPPORTED_CONTENT, ...otherContents] = contents
  return [{ ...firstContent, quotedExternalId: message.reply_to?.mid, details: { ...firstContent.details, ...getOriginDetails(message) } }, ...otherContents]
}
