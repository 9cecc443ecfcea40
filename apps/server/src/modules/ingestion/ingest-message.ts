import type { ChannelRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { InboundMessageEvent } from '../../integrations/meta/channel-events.ts'
import { findReminderResponse, saveReminderResponse } from '../agenda/reminder-buttons.ts'
import { handleInboundMessage } from '../assistant/handle-inbound-message.ts'
import { storeInboundMessage } from '../conversations/store-inbound-message.ts'
import { handleOptOutRequest, isOptOutRequest } from './opt-out.ts'

export async function ingestMessage(context: ServerContext, channel: ChannelRow, event: InboundMessageEvent): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const reminderResponse = await findReminderResponse(transactionContext, channel.businessId, event.content.replyPayload)
    const isOptOut = isOptOutRequest(event.content)
    // Confirm and an opt-out get a fixed answer, so neither the assistant nor a member has to reply.
    const expectsReply = event.expectsReply && reminderResponse?.response !== 'confirm' && !isOptOut
    const result = await storeInboundMessage(transactionContext, channel, { ...event, expectsReply })
    if (!result) {
      return
    }
    if (reminderResponse) {
      await saveReminderResponse(transactionContext, result.conversation, reminderResponse)
    }
    if (isOptOut) {
      await handleOptOutRequest(transactionContext, result.conversation, result.message)
    }
    await handleInboundMessage(transactionContext, result.conversation, result.message)
  })
}
