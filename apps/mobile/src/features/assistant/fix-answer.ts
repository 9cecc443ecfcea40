import { MAX_NOTE_TITLE_LENGTH } from '@recado/contracts/knowledge'
import type { Message } from '@recado/contracts/messages'
import { router } from 'expo-router'

import { getMessagesKey } from '@/features/chat/message-cache'
import type { PagedData } from '@/lib/paged-data'
import { listPagedItems } from '@/lib/paged-data'
import { queryClient } from '@/lib/query-client'

/** Opens the editor of a note that replaces `wrongAnswer`. */
export function openAnswerCorrection(question: string, wrongAnswer: string): void {
  // Cutting by code point keeps the parameter valid for URL encoding.
  const shortQuestion = [...question].slice(0, MAX_NOTE_TITLE_LENGTH).join('')
  router.navigate({ pathname: '/knowledge-note', params: { question: shortQuestion, wrongAnswer } })
}

/** For an assistant's message in Chat. Its question is the customer's message before it. */
export function openMessageCorrection(answer: Message): void {
  const newestFirst = listPagedItems(queryClient.getQueryData<PagedData<Message>>(getMessagesKey(answer.conversationId)))
  const question = newestFirst.find(message => message.author === 'customer' && message.sequence < answer.sequence)
  openAnswerCorrection(question?.text ?? question?.transcript ?? '', answer.text ?? '')
}
