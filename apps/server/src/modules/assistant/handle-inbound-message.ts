import type { Conversation } from '@recado/contracts/conversations'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { DialogueMessage } from './dialogue.ts'
import { getCustomerText } from './dialogue.ts'
import { handOffToMembers } from './handoff.ts'
import { containsHandoffKeyword } from './handoff-keywords.ts'
import { getAssistantProfile } from './profile.ts'
import { scheduleReply } from './schedule-reply.ts'

/** Keywords are matched on arrival and not in the reply job, so that Return to AI does not hand the same message off again. */
export async function handleInboundMessage(transactionContext: ServerContext, conversation: Conversation, message: DialogueMessage): Promise<void> {
  if (conversation.mode !== 'ai' || !conversation.unansweredSince) {
    return
  }
  const { handoffKeywords } = await getAssistantProfile(transactionContext, conversation.businessId)
  if (containsHandoffKeyword(getCustomerText(message), handoffKeywords)) {
    await handOffToMembers(transactionContext, conversation.businessId, conversation.id, 'keyword')
  }
  else {
    await scheduleReply(transactionContext, conversation)
  }
}
