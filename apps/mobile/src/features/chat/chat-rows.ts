import { formatCalendarDate } from '@recado/contracts/calendar'
import type { Receipt } from '@recado/contracts/message-content'
import type { Message } from '@recado/contracts/messages'

import type { OutboxEntry } from '@/features/outbox/outbox-store'

export type ChatRow
  = | { type: 'day', key: string, time: string }
    | { type: 'message', key: string, message: Message }
    | { type: 'receipt', key: string, receipt: Receipt, messages: Message[] }
    | { type: 'outbox', key: string, entry: OutboxEntry }

/** Rows in reading order. `messages` is newest first. An outbox entry disappears once its message has arrived. */
export function buildChatRows(messages: Message[], outboxEntries: OutboxEntry[], timeZone: string): ChatRow[] {
  const rows: ChatRow[] = []
  let currentDate: string | undefined

  function appendRow(row: ChatRow, time: string): void {
    const date = formatCalendarDate(time, timeZone)
    if (currentDate === undefined || date > currentDate) {
      rows.push({ type: 'day', key: date, time })
      currentDate = date
    }
    rows.push(row)
  }

  // A receipt shares one row with its booking's confirmation. A failed message keeps its bubble, which offers Retry.
  function appendMessage(message: Message): void {
    const key = message.clientMessageId ?? message.id
    const { receipt } = message.details
    if (!receipt || message.status === 'failed') {
      return appendRow({ type: 'message', key, message }, message.createdAt)
    }
    const groupedMessages = [message]
    const previousRow = rows.at(-1)
    if (receipt.isBookingConfirmed && previousRow?.type === 'message' && previousRow.message.author === 'system' && previousRow.message.status !== 'failed') {
      rows.pop()
      groupedMessages.unshift(previousRow.message)
    }
    appendRow({ type: 'receipt', key, receipt, messages: groupedMessages }, message.createdAt)
  }

  for (const message of [...messages].reverse()) {
    appendMessage(message)
  }
  const confirmedIds = new Set(messages.map(message => message.clientMessageId))
  for (const entry of outboxEntries.filter(({ clientMessageId }) => !confirmedIds.has(clientMessageId))) {
    appendRow({ type: 'outbox', key: entry.clientMessageId, entry }, entry.createdAt)
  }
  return rows
}
