import { z } from 'zod'

import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { updateConversation } from '../../conversations/update-conversation.ts'
import type { ReplySession } from '../reply-session.ts'
import { defineTool, performAction } from './define-tool.ts'

export function createSetCategoryTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  const { business, profile } = session
  if (profile.categories.length === 0) {
    return null
  }
  return defineTool(context, session, {
    name: 'setCategory',
    description: 'Assign the category that best fits what the customer needs.',
    inputSchema: z.object({ category: z.enum(profile.categories) }),
    async execute({ category }) {
      await performAction(context, session, { type: 'setCategory', category }, (transactionContext, { conversation }) =>
        updateConversation(transactionContext, business.id, conversation.id, { category }))
      return { isSaved: true }
    },
  })
}

export function createRequestHandoffTool(context: ServerContext, session: ReplySession): ResponderTool {
  return defineTool(context, session, {
    name: 'requestHandoff',
    description: 'Pass the conversation to a person of the business. You send no further message.',
    inputSchema: z.object({}),
    isFinal: true,
    async execute() {
      // The reply job performs the handoff, as it does for every other reason.
      session.isHandoffRequested = true
      return { isRequested: true }
    },
  })
}
