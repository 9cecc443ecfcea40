import type { MessageCard } from '@recado/contracts/message-content'
import type { MemberRow } from '@recado/db/schema'
import { customers } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { getConversationDetails } from '../conversations/conversations.ts'
import { storeOutboundMessage } from '../conversations/store-outbound-message.ts'
import { buildCustomerIdCondition } from '../customers/customers.ts'

interface PayerMessage {
  customerId: string
  conversationId: string
  text: string
  cards: MessageCard[]
}

export const PAYER_COLUMNS = { id: customers.id, displayName: customers.displayName, phone: customers.phone }

/**
 * The first lock of every transaction that changes a customer's links or the rows that carry one.
 * It serializes those transactions, so they can update a link and its order or event in either sequence.
 */
export async function lockPayer(transactionContext: ServerContext, businessId: string, customerId: string): Promise<void> {
  const rows = await transactionContext.database
    .select({ id: customers.id })
    .from(customers)
    .where(buildCustomerIdCondition(businessId, customerId))
    .for('no key update')
  requireRow(rows, 'Customer', customerId)
}

export async function sendToPayer(context: ServerContext, member: MemberRow, { customerId, conversationId, ...content }: PayerMessage): Promise<void> {
  const { conversation } = await getConversationDetails(context, member.businessId, conversationId)
  if (conversation.customerId !== customerId) {
    throw new ApiError('not_found', `Conversation ${conversationId} does not belong to customer ${customerId}`)
  }
  await storeOutboundMessage(context, member.businessId, conversationId, { ...content, author: 'agent', authorName: member.name, memberId: member.id })
}
