import { MAX_UNREAD_BADGE_COUNT } from '@recado/contracts/conversations'

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_BADGE_COUNT ? String(count) : `${MAX_UNREAD_BADGE_COUNT - 1}+`
}
