import { fitsTextLimit } from '@recado/contracts/channel-limits'
import type { ChannelKind } from '@recado/contracts/channels'

/** The positions after a line, a sentence, a word and a code point, in order of preference. */
const BOUNDARIES = [/(?<=\n)/, /(?<=[.!?] )/, /(?<= )/, /(?<=.)/su]

function listSegments(channelKind: ChannelKind, text: string, [boundary, ...finerBoundaries]: RegExp[]): string[] {
  if (!boundary || fitsTextLimit(channelKind, text)) {
    return [text]
  }
  return text.split(boundary).flatMap(segment => listSegments(channelKind, segment, finerBoundaries))
}

/** Splits `text` into as many messages as the channel's length limit requires. */
export function splitForChannel(channelKind: ChannelKind, text: string): string[] {
  const parts: string[] = []
  let currentPart = ''
  for (const segment of listSegments(channelKind, text, BOUNDARIES)) {
    if (!fitsTextLimit(channelKind, currentPart + segment)) {
      parts.push(currentPart)
      currentPart = ''
    }
    currentPart += segment
  }
  return [...parts, currentPart].map(part => part.trim()).filter(part => part !== '')
}
