import type { Conversation, ConversationFilters } from '@recado/contracts/conversations'
import { matchesCustomerSearch } from '@recado/contracts/customer-search'

export function hasActiveFilter(filters: ConversationFilters): boolean {
  return Object.values(filters).some(Boolean)
}

/** Decides, as the server would, whether a live update belongs in a filtered list. */
export function matchesFilters(conversation: Conversation, filters: ConversationFilters): boolean {
  return (!filters.search || matchesCustomerSearch(conversation.customer, filters.search))
    && (!filters.channel || conversation.channel.kind === filters.channel)
    && (!filters.category || conversation.category === filters.category)
    && (!filters.status || conversation.status === filters.status)
    && (!filters.unread || conversation.unreadCount > 0)
    && (!filters.customerId || conversation.customerId === filters.customerId)
}

/** Newest message first. */
export function compareConversations(first: Conversation, second: Conversation): number {
  return Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt) || second.id.localeCompare(first.id)
}
