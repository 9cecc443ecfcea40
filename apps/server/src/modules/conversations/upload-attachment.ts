import type { ChannelRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import type { DeliveryFailure, UploadedAttachment } from '../../integrations/meta/channel-adapter.ts'
import { convertForChannel } from '../channels/channel-files.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { getMedia } from '../media/media.ts'

type UploadResult = { attachment: UploadedAttachment, failure?: undefined } | { attachment?: undefined, failure: DeliveryFailure }

export async function uploadAttachment(context: ServerContext, channel: ChannelRow, mediaKey: string): Promise<UploadResult> {
  try {
    const media = await getMedia(context, channel.businessId, mediaKey)
    const file = await convertForChannel(context, media, channel.kind)
    const result = await context.integrations.channelAdapters[channel.kind].uploadFile(getChannelAccess(context, channel), { type: media.kind, file })
    if (result.outcome === 'accepted') {
      return { attachment: { type: media.kind, externalId: result.externalId, fileName: file.name, mime: file.type } }
    }
    return { failure: result.outcome === 'rejected' ? result : { errorCode: 'provider_unavailable', isRetryable: true } }
  }
  catch (error) {
    // The file was deleted or cannot be decoded.
    if (error instanceof ApiError) {
      return { failure: { errorCode: 'media_rejected', isRetryable: false } }
    }
    // A storage error counts against this message's attempts, so that the messages after it are still sent.
    context.logger.warn({ error, mediaId: mediaKey }, 'Reading an attachment failed')
    return { failure: { errorCode: 'provider_unavailable', isRetryable: true } }
  }
}
