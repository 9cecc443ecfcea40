import type { Message } from '@recado/contracts/messages'

import type { ChatTurn } from '../../integrations/ai/responder.ts'

export type DialogueMessage = Pick<Message, 'author' | 'type' | 'text' | 'transcript' | 'transcriptStatus'> & Partial<Pick<Message, 'cards' | 'status'>>

/** Both lists are oldest first. */
export interface Dialogue<Item extends DialogueMessage = DialogueMessage> {
  earlierMessages: Item[]
  /** The customer's messages that the reply answers. */
  unansweredMessages: Item[]
}

function buildTurn({ author, type, text, transcript }: DialogueMessage): ChatTurn {
  const content = transcript === null ? '' : `: ${JSON.stringify(transcript)}`
  const attachment = type === 'text' ? null : `(${type} message${content})`
  return { role: author === 'customer' ? 'user' : 'assistant', text: [attachment, text].filter(Boolean).join('\n') }
}

export function listTurns({ earlierMessages, unansweredMessages }: Dialogue): ChatTurn[] {
  return [...earlierMessages, ...unansweredMessages].map(buildTurn)
}

/** The typed text and the audio transcript. It excludes an image's description, which the model wrote. */
export function getCustomerText({ type, text, transcript }: DialogueMessage): string {
  return [type === 'audio' ? transcript : null, text].filter(Boolean).join(' ')
}

/** A follow-up such as "and how much is it?" names no topic, so the previous question is searched as well. */
export function listSearchQueries({ earlierMessages, unansweredMessages }: Dialogue): string[] {
  const previousQuestion = earlierMessages.filter(message => message.author === 'customer').slice(-1)
  return [unansweredMessages, previousQuestion]
    .map(messages => messages.flatMap(({ text, transcript }) => [text, transcript]).filter(Boolean).join(' '))
    .filter(Boolean)
}
