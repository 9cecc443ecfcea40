import type { Media } from '@recado/contracts/media'
import type { SimulatorMessage, SimulatorReply } from '@recado/contracts/simulator'
import { MAX_HISTORY_MESSAGE_COUNT } from '@recado/contracts/simulator'

import type { ComposedMessage } from '@/features/outbox/use-queue-message'

/** A test message and its result. It has neither `reply` nor `error` while the request runs. */
export interface Exchange extends ComposedMessage {
  id: string
  /** The uploaded `attachment`. */
  media?: Media
  reply?: SimulatorReply
  error?: Error
}

function listExchangeMessages({ text, media, reply }: Exchange): SimulatorMessage[] {
  const question: SimulatorMessage = { author: 'customer', text, mediaId: media?.id, transcript: reply?.transcript ?? undefined }
  return reply?.text ? [question, { author: 'assistant', text: reply.text }] : [question]
}

/** The messages of the request for `current`: the answered exchanges, then its own. */
export function buildRequestMessages(exchanges: Exchange[], current: Exchange): SimulatorMessage[] {
  return [...exchanges.filter(exchange => exchange.reply), current].flatMap(listExchangeMessages).slice(-MAX_HISTORY_MESSAGE_COUNT)
}
