import type { Conversation } from '@recado/contracts/conversations'
import type { ChannelRow } from '@recado/db/schema'
import { conversations } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { ContactChangeEvent } from '../../integrations/meta/channel-events.ts'
import { isGraphRefusal } from '../../integrations/meta/graph-client.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { getChannel } from '../channels/channels.ts'
import { assignPhone, fillCustomerName, resolveCustomerId } from '../customers/resolve-customer.ts'
import { getConversationDetails, saveConversationChanges } from './conversations.ts'
import type { ConversationJob } from './queues.ts'
import { PROFILE_QUEUE } from './queues.ts'

/** The webhooks of Instagram and Messenger carry no name. */
export async function requestMissingName(context: ServerContext, { id, businessId, customer, channel }: Conversation): Promise<void> {
  if (customer.displayName === '' && context.integrations.channelAdapters[channel.kind].fetchContactName) {
    await enqueueJob(context, PROFILE_QUEUE, { businessId, conversationId: id })
  }
}

export async function fetchCustomerName(context: ServerContext, { businessId, conversationId }: ConversationJob): Promise<void> {
  const { conversation } = await getConversationDetails(context, businessId, conversationId)
  const channel = await getChannel(context, businessId, conversation.channelId)
  if (channel.status !== 'connected') {
    return
  }
  try {
    const name = await context.integrations.channelAdapters[channel.kind].fetchContactName?.(getChannelAccess(context, channel), conversation.recipientId)
    if (name) {
      await fillCustomerName(context, conversation.customerId, name)
      await saveConversationChanges(context, businessId, conversationId, { updatedAt: sql`now()` })
    }
  }
  catch (error) {
    // Meta withholds some profiles. The customer's next message asks again.
    if (!isGraphRefusal(error)) {
      throw error
    }
  }
}

/** Keeps the customer and the conversation of a person who has changed their WhatsApp number. */
export async function recordContactChange(context: ServerContext, channel: ChannelRow, { contact }: ContactChangeEvent): Promise<void> {
  const { businessId } = channel
  await runInTransaction(context, async (transactionContext) => {
    const customerId = await resolveCustomerId(transactionContext, businessId, channel.kind, contact)
    if (contact.phone) {
      await assignPhone(transactionContext, businessId, customerId, { phone: contact.phone, shouldReplace: true })
    }
    const [conversation] = await transactionContext.database
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(eq(conversations.customerId, customerId), eq(conversations.channelId, channel.id)))
    if (conversation) {
      await saveConversationChanges(transactionContext, businessId, conversation.id, { recipientId: contact.recipientId })
    }
  })
}
