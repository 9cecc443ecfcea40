import { fitsAsCaption, fitsTextLimit, getAttachmentRefusal } from '@recado/contracts/channel-limits'
import type { ChannelKind } from '@recado/contracts/channels'
import type { MessageAuthor } from '@recado/contracts/messages'
import type { FilledTemplate } from '@recado/contracts/template-content'
import { renderTemplate } from '@recado/contracts/template-content'
import type { MessageRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getMedia, serializeMedia } from '../media/media.ts'
import { splitForChannel } from './split-text.ts'

type OutboundContent = Pick<MessageRow, 'type' | 'text'> & Partial<Pick<MessageRow, 'mediaKey' | 'media' | 'mediaStatus' | 'template' | 'details'>>

/** A template is one provider message, whose file is its header. */
export async function buildTemplateContent(context: ServerContext, businessId: string, template: FilledTemplate, mediaKey?: string): Promise<OutboundContent> {
  const renderedContent = renderTemplate(template.content, template.values)
  const text = [renderedContent.headerText, renderedContent.body, renderedContent.footer].filter(Boolean).join('\n')
  const content: OutboundContent = { type: 'text', text, template, details: { template: renderedContent } }
  if (!mediaKey) {
    return content
  }
  const media = serializeMedia(await getMedia(context, businessId, mediaKey))
  return { ...content, type: media.kind, mediaKey, media, mediaStatus: 'ready' }
}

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
  const textContents = splitForChannel(channelKind, text).map((part): OutboundContent => ({ type: 'text', text: part }))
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
