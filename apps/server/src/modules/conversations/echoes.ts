import type { ChannelRow, MessageRow } from '@recado/db/schema'
import { messages } from '@recado/db/schema'
import { addMinutes } from 'date-fns/addMinutes'
import type { SQL } from 'drizzle-orm'
import { and, asc, between, eq, isNull, or } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { emitEvent, getBusinessRoom } from '../../infrastructure/realtime.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { EchoEvent } from '../../integrations/meta/channel-events.ts'
import { PART_SEPARATOR } from '../../integrations/meta/channel-events.ts'
import { resolveCustomerId } from '../customers/resolve-customer.ts'
import { buildLastMessageChanges, chooseMessageTime, insertChannelMessage, upsertConversation } from './channel-messages.ts'
import { saveConversationChanges } from './conversations.ts'
import { requestMissingName } from './customer-name.ts'
import { buildAttemptCondition, recordAcceptedSend } from './message-statuses.ts'
import { saveMessageChanges, serializeMessage } from './messages.ts'
import { buildAnsweredChanges, buildModeChanges } from './update-conversation.ts'

const MAX_ECHO_OFFSET_MINUTES = 2

/** A send of the same content at about the same time, which Meta did not refuse and has not echoed yet. */
function buildSameContentCondition({ content, sentAt }: EchoEvent): SQL | undefined {
  return and(
    eq(messages.isEchoed, false),
    eq(messages.type, content.type),
    content.text === null ? isNull(messages.text) : eq(messages.text, content.text),
    or(isNull(messages.errorCode), eq(messages.errorCode, 'unconfirmed')),
    between(messages.sendAttemptedAt, addMinutes(sentAt, -MAX_ECHO_OFFSET_MINUTES), addMinutes(sentAt, MAX_ECHO_OFFSET_MINUTES)),
  )
}

async function findEchoedMessage(context: ServerContext, conversationId: string, event: EchoEvent): Promise<MessageRow | undefined> {
  async function findMessage(condition: SQL | undefined): Promise<MessageRow | undefined> {
    const [message] = await context.database
      .select()
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), condition))
      .orderBy(asc(messages.sequence))
    return message?.sendAttemptedAt ? message : undefined
  }

  const [externalId = ''] = event.externalId.split(PART_SEPARATOR)
  const message = await findMessage(or(eq(messages.externalId, externalId), buildAttemptCondition(event.correlationId)))
  // An Instagram echo has no correlation id, and can arrive before the send response has given the message its id.
  const isAnonymousEcho = event.channelKind !== 'whatsapp' && event.appId === null
  return message ?? (isAnonymousEcho ? findMessage(buildSameContentCondition(event)) : undefined)
}

/** The echo of our own send confirms it. Any other is a reply from WhatsApp Business or Meta's inbox, which takes the conversation over. */
export async function recordEcho(context: ServerContext, channel: ChannelRow, event: EchoEvent): Promise<void> {
  const { businessId } = channel
  await runInTransaction(context, async (transactionContext) => {
    const createdAt = chooseMessageTime(event.sentAt, context.clock.now())
    const customerId = await resolveCustomerId(transactionContext, businessId, channel.kind, event.contact)
    const previousState = await upsertConversation(transactionContext, channel, { customerId, recipientId: event.contact.recipientId, createdAt })

    const ownMessage = await findEchoedMessage(transactionContext, previousState.id, event)
    if (ownMessage && !ownMessage.isEchoed) {
      await recordAcceptedSend(transactionContext, ownMessage, event.externalId)
      await saveMessageChanges(transactionContext, ownMessage.id, { externalId: event.externalId, isEchoed: true })
    }
    if (ownMessage || event.appId === channel.appId) {
      return
    }

    const message = await insertChannelMessage(transactionContext, previousState, event, { createdAt })
    if (!message) {
      return
    }
    emitEvent(transactionContext, getBusinessRoom(businessId), 'message.new', serializeMessage(message))
    const isNewestMessage = createdAt >= previousState.lastMessageAt
    const conversation = await saveConversationChanges(transactionContext, businessId, previousState.id, {
      ...buildLastMessageChanges(previousState, message),
      ...buildModeChanges('human'),
      ...isNewestMessage && { ...buildAnsweredChanges(previousState), unreadCount: 0 },
    })
    await requestMissingName(transactionContext, conversation)
  })
}
