import type { MessageStatus } from '@recado/contracts/messages'
import type { MessageRow } from '@recado/db/schema'

const NEXT_STATUSES: Record<MessageStatus, MessageStatus[]> = {
  pending: ['sent', 'delivered', 'read', 'failed'],
  sent: ['delivered', 'read', 'failed'],
  delivered: ['read'],
  read: [],
  failed: [],
}

/** Notices arrive in any order, so a status only advances. An unconfirmed failure is provisional, so any notice overrides it. */
export function canAdvanceStatus(message: Pick<MessageRow, 'status' | 'errorCode'>, nextStatus: MessageStatus): boolean {
  const currentStatus = message.errorCode === 'unconfirmed' ? 'pending' : message.status
  return NEXT_STATUSES[currentStatus].includes(nextStatus)
}
