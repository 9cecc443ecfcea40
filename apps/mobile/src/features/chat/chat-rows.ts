import { formatCalendarDate } from '@recado/contracts/calendar'
import type { Message } from '@recado/contracts/messages'

import type { OutboxEntry } from '@/features/outbox/outbox-store'

export type ChatRow
  = | { type: 'day', key: string, time: string }
    | { type: 'message', key: string, message: Message }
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

  for (const message of [...messages].reverse()) {
    appendRow({ type: 'message', key: message.clientMessageId ?? message.id, message }, message.createdAt)
  }
  const confirmedIds = new Set(messages.map(message => message.clientMessageId))
  for (const entry of outboxEntries.filter(({ clientMessageId }) => !confirmedIds.has(clientMessageId))) {
    appendRow({ type: 'outbox', key: entry.clientMessageId, entry }, entry.createdAt)
  }
  return rows
}
