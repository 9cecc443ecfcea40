import type { ChannelRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import type { AccountEvent, ChannelEvent } from '../../integrations/meta/channel-events.ts'
import { parseWebhook } from '../../integrations/meta/parse-webhook.ts'
import { hasValidSignature } from '../../integrations/meta/webhook-signature.ts'
import type { WebhookEndpoint } from '../channels/channel-secrets.ts'
import { clearChannelError, markChannelError } from '../channels/channel-status.ts'
import { findActiveChannel, listAccountChannels } from '../channels/channels.ts'
import { recordTemplateEvent } from '../templates/synchronize-templates.ts'
import { ingestEvent } from './ingest-event.ts'

/** Meta sends `app_id` and `message_template_id` as JSON numbers, which lose digits above 2^53. */
function reviveLargeId(_key: string, value: unknown, parseContext?: { source: string }): unknown {
  return typeof value === 'number' && value > Number.MAX_SAFE_INTEGER ? parseContext?.source : value
}

function parseJsonBody(rawBody: Buffer): unknown {
  try {
    return JSON.parse(rawBody.toString(), reviveLargeId)
  }
  catch {
    throw new ApiError('invalid_request', 'The webhook body is not valid JSON')
  }
}

async function ingestChannelEvents(context: ServerContext, channel: ChannelRow, events: ChannelEvent[]): Promise<void> {
  for (const event of events) {
    await ingestEvent(context, channel, event)
  }
  // A history batch can hold thousands of messages, so the apps refetch once instead of receiving each.
  if (events.some(event => event.type === 'history')) {
    invalidateResource(context, getBusinessRoom(channel.businessId), 'conversations')
    invalidateResource(context, getBusinessRoom(channel.businessId), 'messages')
  }
}

async function applyAccountEvent(context: ServerContext, channel: ChannelRow, event: AccountEvent): Promise<void> {
  switch (event.type) {
    case 'template-change':
      return recordTemplateEvent(context, channel, event)
    case 'access-revoked':
      return markChannelError(context, channel)
    case 'access-restored':
      return clearChannelError(context, channel)
  }
}

async function ingestAccountEvent(context: ServerContext, endpoint: WebhookEndpoint, event: AccountEvent): Promise<void> {
  const channels = await listAccountChannels(context, event.businessAccountId)
  for (const channel of channels.filter(endpoint.canWriteToChannel)) {
    await applyAccountEvent(context, channel, event)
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
  const events = parseWebhook(parseJsonBody(rawBody))

  const eventsByChannel = Map.groupBy(events.filter(event => 'channelKind' in event), event => event.externalAccountId)
  for (const channelEvents of eventsByChannel.values()) {
    const channel = channelEvents[0] && await findActiveChannel(context, channelEvents[0])
    if (channel && endpoint.canWriteToChannel(channel)) {
      await ingestChannelEvents(context, channel, channelEvents)
    }
  }
  for (const event of events.filter(event => 'businessAccountId' in event)) {
    await ingestAccountEvent(context, endpoint, event)
  }
}
