import type { ChannelKind } from '@recado/contracts/channels'
import type { ChannelRow, MediaRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import type { DeliveryFailure, UploadedAttachment } from '../../integrations/meta/channel-adapter.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { resizeImage } from '../media/images.ts'
import { getMedia, locateVariant, readMediaBytes } from '../media/media.ts'

// A JPEG of this size stays below WhatsApp's limit of 5 MB.
const MAX_IMAGE_EDGE = 2048

type UploadResult = { attachment: UploadedAttachment, failure?: undefined } | { attachment?: undefined, failure: DeliveryFailure }

/** Meta fails a file whose extension contradicts its bytes, so only a document keeps the name that it was given. */
async function convertForChannel(context: ServerContext, media: MediaRow, channelKind: ChannelKind): Promise<File> {
  if (media.kind === 'image') {
    // Encoding every image again also removes the location at which a photo was taken.
    return new File([await resizeImage(await readMediaBytes(context, media), MAX_IMAGE_EDGE)], 'image.jpg', { type: 'image/jpeg' })
  }
  const isVoiceNote = channelKind === 'whatsapp' && media.mime === 'audio/ogg; codecs=opus'
  const variant = isVoiceNote ? 'original' : 'playback'
  const fileName = media.kind === 'document' ? media.fileName : null
  return new File([await readMediaBytes(context, media, variant)], fileName ?? media.kind, { type: locateVariant(media, variant).mime })
}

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
    throw error
  }
}
