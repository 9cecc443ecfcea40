import type { ChannelRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { InboundMessageEvent } from '../../integrations/meta/channel-events.ts'
import { handleInboundMessage } from '../assistant/handle-inbound-message.ts'
import { storeInboundMessage } from '../conversations/store-inbound-message.ts'

export async function ingestMessage(context: ServerContext, channel: ChannelRow, event: InboundMessageEvent): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const result = await storeInboundMessage(transactionContext, channel, event)
    if (result) {
      await handleInboundMessage(transactionContext, result.conversation, result.message)
    }
  })
}
