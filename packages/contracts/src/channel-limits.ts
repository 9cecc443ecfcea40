import type { ChannelKind } from './channels.ts'
import { MAX_MESSAGE_TEXT_LENGTH } from './messages.ts'

const MAX_TEXT_SIZES: Record<ChannelKind, number> = { whatsapp: MAX_MESSAGE_TEXT_LENGTH, messenger: 1999, instagram: 1000 }

/** Instagram counts UTF-8 bytes, and the other channels count characters. */
export function fitsTextLimit(channelKind: ChannelKind, text: string): boolean {
  const size = channelKind === 'instagram' ? new TextEncoder().encode(text).length : text.length
  return size <= MAX_TEXT_SIZES[channelKind]
}
