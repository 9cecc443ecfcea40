import type { Conversation } from '@recado/contracts/conversations'
import { sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { isGraphRefusal } from '../../integrations/meta/graph-client.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { getChannel } from '../channels/channels.ts'
import { fillCustomerName } from '../customers/record-contact.ts'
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
