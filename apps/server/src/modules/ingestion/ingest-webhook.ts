import type { ChannelRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { ChannelEvent, InboundMessageEvent } from '../../integrations/meta/channel-events.ts'
import { hasValidSignature } from '../../integrations/meta/webhook-signature.ts'
import { parseWhatsAppWebhook } from '../../integrations/meta/whatsapp-webhook.ts'
import { scheduleReply } from '../assistant/schedule-reply.ts'
import type { WebhookEndpoint } from '../channels/channel-secrets.ts'
import { findActiveChannel } from '../channels/channels.ts'
import { recordStatusEvent } from '../conversations/message-statuses.ts'
import { storeInboundMessage } from '../conversations/store-inbound-message.ts'

function parseJsonBody(rawBody: Buffer): unknown {
  try {
    return JSON.parse(rawBody.toString())
  }
  catch {
    throw new ApiError('invalid_request', 'The webhook body is not valid JSON')
  }
}

async function ingestMessage(context: ServerContext, channel: ChannelRow, event: InboundMessageEvent): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const result = await storeInboundMessage(transactionContext, channel, event)
    if (result) {
      await scheduleReply(transactionContext, result.conversation)
    }
  })
}

async function ingestEvent(context: ServerContext, channel: ChannelRow, event: ChannelEvent): Promise<void> {
  switch (event.type) {
    case 'message':
      return ingestMessage(context, channel, event)
    case 'status':
      return recordStatusEvent(context, channel.businessId, event)
  }
}

/**
 * Resolves after every event is committed. A database failure rejects, and the 5xx response makes
 * Meta deliver the batch again, which is safe because each event is idempotent.
 */
export async function ingestWebhook(context: ServerContext, endpoint: WebhookEndpoint, request: Request): Promise<void> {
  const rawBody = Buffer.from(await request.arrayBuffer())
  if (!hasValidSignature(rawBody, request.headers.get('X-Hub-Signature-256'), endpoint.appSecret)) {
    throw new ApiError('invalid_signature', 'X-Hub-Signature-256 does not match the body')
  }
  for (const event of parseWhatsAppWebhook(parseJsonBody(rawBody))) {
    const channel = await findActiveChannel(context, event)
    if (channel && endpoint.canWriteToChannel(channel)) {
      await ingestEvent(context, channel, event)
    }
  }
}
