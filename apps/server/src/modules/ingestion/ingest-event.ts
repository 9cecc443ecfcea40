import type { ChannelRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { ChannelEvent, ReactionEvent, RevisionEvent, StatusEvent } from '../../integrations/meta/channel-events.ts'
import { recordMessageOutcome } from '../campaigns/campaign-status.ts'
import { recordContactChange } from '../conversations/contact-change.ts'
import { applyDeliveryError } from '../conversations/deliver-messages.ts'
import { recordEcho } from '../conversations/echoes.ts'
import { importMessage } from '../conversations/import-message.ts'
import { recordStatusEvent, recordWatermark } from '../conversations/message-statuses.ts'
import { findMessageByExternalId } from '../conversations/messages.ts'
import { applyDeletion, applyEdit, applyReaction } from '../conversations/revise-message.ts'
import { ingestMessage } from './ingest-message.ts'
import { ingestOptOut } from './opt-out.ts'

/** A revision that arrives before its message is stored under that message's id, so the original is ignored as a duplicate. */
async function ingestRevision(context: ServerContext, channel: ChannelRow, event: RevisionEvent): Promise<void> {
  const isDeletion = event.content.type === 'deleted'
  let message = await findMessageByExternalId(context, channel.businessId, event.externalId)
  if (!message) {
    if (event.direction === 'in' && !isDeletion) {
      await ingestMessage(context, channel, { ...event, type: 'message', expectsReply: true })
    }
    else {
      await importMessage(context, channel, event)
    }
    // This finds the original when a concurrent webhook has stored it first.
    message = await findMessageByExternalId(context, channel.businessId, event.externalId)
  }
  if (message) {
    await (isDeletion ? applyDeletion(context, message) : applyEdit(context, message, event))
  }
}

/** A reaction to a message that is not stored becomes a message of its own. */
async function ingestReaction(context: ServerContext, channel: ChannelRow, event: ReactionEvent): Promise<void> {
  const target = await findMessageByExternalId(context, channel.businessId, event.targetExternalId)
  if (target) {
    await applyReaction(context, target, event)
  }
  else if (event.content.text) {
    await ingestMessage(context, channel, { ...event, type: 'message', expectsReply: false })
  }
}

async function ingestStatus(context: ServerContext, channel: ChannelRow, event: StatusEvent): Promise<void> {
  const message = await recordStatusEvent(context, channel.businessId, event)
  await applyDeliveryError(context, channel, event.errorCode, message)
  if (message) {
    await recordMessageOutcome(context, message)
  }
}

export async function ingestEvent(context: ServerContext, channel: ChannelRow, event: ChannelEvent): Promise<void> {
  switch (event.type) {
    case 'message':
      return ingestMessage(context, channel, event)
    case 'status':
      return ingestStatus(context, channel, event)
    case 'watermark':
      return recordWatermark(context, channel, event)
    case 'echo':
      return recordEcho(context, channel, event)
    case 'history':
      return importMessage(context, channel, event)
    case 'revision':
      return ingestRevision(context, channel, event)
    case 'reaction':
      return ingestReaction(context, channel, event)
    case 'opt-out':
      return ingestOptOut(context, channel, event)
    case 'contact-change':
      return recordContactChange(context, channel, event)
  }
}
