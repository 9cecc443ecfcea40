import { fitsAsCaption, fitsTextLimit, getAttachmentRefusal } from '@recado/contracts/channel-limits'
import type { ChannelKind } from '@recado/contracts/channels'
import type { MessageAuthor } from '@recado/contracts/messages'
import type { MessageRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getMedia, serializeMedia } from '../media/media.ts'
import { splitText } from './split-text.ts'

type OutboundContent = Pick<MessageRow, 'type' | 'text'> & Partial<Pick<MessageRow, 'mediaKey' | 'media' | 'mediaStatus'>>

/** One item for each provider message that the text and file need. A member can shorten a long text, so only theirs is refused. */
export async function buildOutboundContents(
  context: ServerContext,
  businessId: string,
  channelKind: ChannelKind,
  { author, text = '', mediaKey }: { author: MessageAuthor, text?: string, mediaKey?: string },
): Promise<OutboundContent[]> {
  if (author === 'agent' && !fitsTextLimit(channelKind, text)) {
    throw new ApiError('text_too_long', `text of ${text.length} characters exceeds the limit of channel kind ${channelKind}`)
  }
  const textContents = splitText(channelKind, text).map((part): OutboundContent => ({ type: 'text', text: part }))
  if (!mediaKey) {
    return textContents
  }

  const media = serializeMedia(await getMedia(context, businessId, mediaKey))
  const refusal = getAttachmentRefusal(channelKind, media)
  if (refusal) {
    throw new ApiError(refusal.code, refusal.message, refusal.details)
  }
  const mediaContent: OutboundContent = { type: media.kind, text: null, mediaKey, media, mediaStatus: 'ready' }
  return fitsAsCaption(channelKind, media, text) ? [{ ...mediaContent, text: text || null }] : [mediaContent, ...textContents]
}
