import type { MessageCard } from '@recado/contracts/message-content'
import type { ConversationRow } from '@recado/db/schema'
import { unreportedRecords } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { propagateEventChange } from '../agenda/event-changes.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { getConversationDetails } from '../conversations/conversations.ts'
import type { ConversationJob } from '../conversations/queues.ts'
import { lockCustomer } from '../customers/customers.ts'
import { buildOrderSummary } from '../orders/order-messages.ts'
import { getOrder } from '../orders/orders.ts'

export interface RecordCard extends MessageCard {
  kind: 'event' | 'order'
}

function buildConversationCondition({ businessId, conversationId }: ConversationJob): SQL | undefined {
  return and(eq(unreportedRecords.businessId, businessId), eq(unreportedRecords.conversationId, conversationId))
}

/** Call it in the transaction that changes the record, so that the customer is notified even after a crash. */
export async function addUnreportedRecord(transactionContext: ServerContext, { id, businessId }: ConversationRow, card: RecordCard): Promise<void> {
  await transactionContext.database
    .insert(unreportedRecords)
    .values({ businessId, conversationId: id, kind: card.kind, recordId: card.id })
    .onConflictDoNothing()
}

export async function hasUnreportedRecords(context: ServerContext, job: ConversationJob): Promise<boolean> {
  return await context.database.$count(unreportedRecords, buildConversationCondition(job)) > 0
}

/** Call it in the transaction that stores the message about the records. */
export async function takeUnreportedRecords(transactionContext: ServerContext, job: ConversationJob): Promise<RecordCard[]> {
  return transactionContext.database
    .delete(unreportedRecords)
    .where(buildConversationCondition(job))
    .returning({ kind: unreportedRecords.kind, id: unreportedRecords.recordId })
}

/** Sends the automatic message, with its payment link, of each booking or order that no reply has reported. */
export async function sendUnreportedRecords(context: ServerContext, job: ConversationJob): Promise<void> {
  const { businessId, conversationId } = job
  await runInTransaction(context, async (transactionContext) => {
    const { customer } = await getConversationDetails(transactionContext, businessId, conversationId)
    await lockCustomer(transactionContext, businessId, customer.id)
    for (const card of await takeUnreportedRecords(transactionContext, job)) {
      if (card.kind === 'event') {
        await propagateEventChange(transactionContext, { businessId, eventId: card.id })
      }
      else {
        const summary = await buildOrderSummary(transactionContext, await getOrder(transactionContext, businessId, card.id))
        await sendAutomaticMessage(transactionContext, businessId, {
          ...summary,
          customerId: customer.id,
          conversationId,
          cards: [card],
          clientMessageId: `order:${card.id}`,
        })
      }
    }
  })
}
