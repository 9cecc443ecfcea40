import type { ChannelKind } from './channels.ts'
import type { Media } from './media.ts'
import { describeOversizedFile, MAX_UPLOAD_BYTES, MEGABYTE } from './media.ts'
import { MAX_MESSAGE_TEXT_LENGTH } from './messages.ts'

const MAX_TEXT_SIZES: Record<ChannelKind, number> = { whatsapp: MAX_MESSAGE_TEXT_LENGTH, messenger: 1999, instagram: 1000 }
const MAX_CAPTION_LENGTH = 1024
const MAX_WHATSAPP_RECORDING_BYTES = 16 * MEGABYTE

/** The server converts these where a channel needs it. */
const CONVERTIBLE_TYPE_PATTERN = /^(?:image\/(?:jpeg|png|webp|gif|avif)|audio\/(?:x-)?(?:ogg|opus|webm|wav|mp4|m4a|aac))\b/

/** Messenger accepts every type. */
const FILE_TYPE_LIMITS: Partial<Record<ChannelKind, { pattern: RegExp, formats: string }>> = {
  whatsapp: {
    pattern: /^(?:audio\/(?:mpeg|amr)|video\/(?:mp4|3gpp)|text\/plain|application\/(?:pdf|vnd\.openxmlformats-officedocument))/,
    formats: 'JPG, PNG, MP3, M4A, OGG, MP4, PDF, DOCX, XLSX, PPTX, TXT',
  },
  instagram: { pattern: /^(?:video\/(?:mp4|ogg|quicktime|webm)|application\/pdf)/, formats: 'JPG, PNG, M4A, WAV, MP4, MOV, PDF' },
}

type AttachmentRefusal = ReturnType<typeof describeOversizedFile> | { code: 'unsupported_file_type', message: string, details: { formats: string } }

/** Instagram counts UTF-8 bytes, and the other channels count characters. */
export function fitsTextLimit(channelKind: ChannelKind, text: string): boolean {
  const size = channelKind === 'instagram' ? new TextEncoder().encode(text).length : text.length
  return size <= MAX_TEXT_SIZES[channelKind]
}

export function fitsAsCaption(channelKind: ChannelKind, media: Media, text: string): boolean {
  return channelKind === 'whatsapp' && media.kind !== 'audio' && text.length <= MAX_CAPTION_LENGTH
}

/** Why the channel cannot carry the file, or null when it can. The app checks the declared type, and the server the detected one. */
export function getAttachmentRefusal(channelKind: ChannelKind, { mime, sizeBytes }: Pick<Media, 'mime' | 'sizeBytes'>): AttachmentRefusal | null {
  const typeLimit = FILE_TYPE_LIMITS[channelKind]
  if (typeLimit && !typeLimit.pattern.test(mime) && !CONVERTIBLE_TYPE_PATTERN.test(mime)) {
    return { code: 'unsupported_file_type', message: `Channel kind ${channelKind} does not accept mime ${mime}`, details: { formats: typeLimit.formats } }
  }
  const maxBytes = channelKind === 'whatsapp' && /^(?:audio|video)\//.test(mime) ? MAX_WHATSAPP_RECORDING_BYTES : MAX_UPLOAD_BYTES
  return sizeBytes > maxBytes ? describeOversizedFile(sizeBytes, maxBytes) : null
}
