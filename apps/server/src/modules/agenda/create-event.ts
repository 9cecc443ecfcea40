import { randomUUID } from 'node:crypto'

import type { AgendaEvent, EventInput } from '@recado/contracts/events'
import { events } from '@recado/db/schema'
import { addMinutes } from 'date-fns/addMinutes'
import { eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { getConversationDetails } from '../conversations/conversations.ts'
import { createPaymentLink } from '../payments/create-link.ts'
import type { EventChangeOptions } from './event-changes.ts'
import { assertBookable, propagateEventChange } from './event-changes.ts'
import { selectEvents } from './events.ts'
import { lockAgenda } from './locks.ts'

type EventDraft = Omit<typeof events.$inferInsert, 'status' | 'createdAt'> & { idempotencyKey: string }

async function assertCustomerConversation(context: ServerContext, { businessId, customerId, conversationId }: EventDraft): Promise<void> {
  const details = conversationId && await getConversationDetails(context, businessId, conversationId)
  if (details && details.conversation.customerId !== customerId) {
    throw new ApiError('not_found', `Conversation ${conversationId} does not belong to customer ${customerId}`)
  }
}

async function storeEvent(context: ServerContext, draft: EventDraft, options: EventChangeOptions): Promise<void> {
  const { businessId } = draft
  await runInTransaction(context, async (transactionContext) => {
    await lockAgenda(transactionContext, businessId, [draft.customerId])
    const [concurrentEvent] = await selectEvents(transactionContext, businessId, eq(events.idempotencyKey, draft.idempotencyKey))
    if (concurrentEvent) {
      return
    }
    await assertBookable(transactionContext, businessId, draft, options)
    const { id } = getOnlyRow(await transactionContext.database
      .insert(events)
      .values({ ...draft, status: draft.paymentLinkId ? 'pending_payment' : 'confirmed', createdAt: context.clock.now() })
      .returning({ id: events.id }))
    await propagateEventChange(transactionContext, { ...options, businessId, eventId: id })
  })
}

/**
 * Stores the event, its payment link and its message together or not at all. With `prepayAmount` it makes a network
 * call, so call it outside transactions. A repeated `idempotencyKey` returns the first event and runs no `attachEvent`.
 */
export async function createEvent(context: ServerContext, businessId: string, input: EventInput, options: EventChangeOptions = {}): Promise<AgendaEvent> {
  const { prepayAmount, provider, durationMin, idempotencyKey = randomUUID(), ...fields } = input
  const keyCondition = eq(events.idempotencyKey, idempotencyKey)
  const [existingEvent] = await selectEvents(context, businessId, keyCondition)
  if (existingEvent) {
    return existingEvent
  }

  const draft = { ...fields, businessId, idempotencyKey, startAt: new Date(input.startAt), endAt: addMinutes(input.startAt, durationMin) }
  await assertCustomerConversation(context, draft)
  if (prepayAmount && draft.customerId) {
    if (draft.startAt <= context.clock.now()) {
      throw new ApiError('event_in_past', `startAt ${input.startAt} of a prepaid event is not in the future`)
    }
    // This avoids a provider request for an unavailable time. `storeEvent` repeats the check under the lock.
    await assertBookable(context, businessId, draft, options)
    const newLink = { customerId: draft.customerId, provider, amount: prepayAmount, description: draft.title, idempotencyKey: `event:${idempotencyKey}` }
    await createPaymentLink(
      context,
      businessId,
      newLink,
      (transactionContext, link) => storeEvent(transactionContext, { ...draft, paymentLinkId: link.id }, options),
    )
  }
  else {
    await storeEvent(context, draft, options)
  }
  return getOnlyRow(await selectEvents(context, businessId, keyCondition))
}
