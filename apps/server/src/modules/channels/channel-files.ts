import type { ChannelKind } from '@recado/contracts/channels'
import type { MediaRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { resizeImage } from '../media/images.ts'
import { locateVariant, readMediaBytes } from '../media/media.ts'

// A JPEG of this size stays below WhatsApp's limit of 5 MB.
const MAX_IMAGE_EDGE = 2048

/** Meta fails a file whose extension contradicts its bytes, so only a document keeps the name that it was given. */
export async function convertForChannel(context: ServerContext, media: MediaRow, channelKind: ChannelKind): Promise<File> {
  if (media.kind === 'image') {
    // Encoding every image again also removes the location at which a photo was taken.
    return new File([await resizeImage(await readMediaBytes(context, media), MAX_IMAGE_EDGE)], 'image.jpg', { type: 'image/jpeg' })
  }
  const isVoiceNote = channelKind === 'whatsapp' && media.mime === 'audio/ogg; codecs=opus'
  const variant = isVoiceNote ? 'original' : 'playback'
  const fileName = media.kind === 'document' ? media.fileName : null
  return new File([await readMediaBytes(context, media, variant)], fileName ?? media.kind, { type: locateVariant(media, variant).mime })
}
