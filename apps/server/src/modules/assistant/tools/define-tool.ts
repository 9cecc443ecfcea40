import { isDeepStrictEqual } from 'node:util'

import type { AssistantAction } from '@recado/contracts/simulator'
import type { z } from 'zod'

import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import { runInTransaction } from '../../../infrastructure/transactions.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import type { ConversationDetails } from '../../conversations/conversation-serialization.ts'
import { getConversationDetails, lockConversation } from '../../conversations/conversations.ts'
import type { ReplySession } from '../reply-session.ts'

interface ToolDefinition<Input> extends Omit<ResponderTool, 'execute'> {
  inputSchema: z.ZodType<Input>
  execute: (input: Input) => Promise<object>
}

function assertAiMode({ conversation }: ConversationDetails): void {
  if (conversation.mode !== 'ai') {
    throw new ApiError('forbidden', `The conversation has mode ${conversation.mode}`)
  }
}

/** The model receives the code and message of an `ApiError`, and no detail of any other error. */
export function defineTool<Input>(context: ServerContext, { business, details }: ReplySession, definition: ToolDefinition<Input>): ResponderTool {
  return {
    ...definition,
    async execute(input) {
      try {
        if (details) {
          assertAiMode(await getConversationDetails(context, business.id, details.conversation.id))
        }
        return await definition.execute(definition.inputSchema.parse(input))
      }
      catch (error) {
        if (error instanceof ApiError) {
          return { error: error.code, message: error.message }
        }
        context.logger.error({ error, toolName: definition.name }, 'Tool call failed')
        return { error: 'internal_error' }
      }
    },
  }
}

/**
 * The only way for a tool to write. It records `action` and runs `writeChanges` in a transaction,
 * unless this session has already performed the same action or belongs to the Simulator.
 */
export async function performAction(
  context: ServerContext,
  { business, details, actions }: ReplySession,
  action: AssistantAction,
  writeChanges: (transactionContext: ServerContext, details: ConversationDetails) => Promise<unknown>,
): Promise<void> {
  if (actions.some(earlierAction => isDeepStrictEqual(earlierAction, action))) {
    return
  }
  if (details) {
    await runInTransaction(context, async (transactionContext) => {
      await writeChanges(transactionContext, details)
      // A takeover rolls the changes back. The check comes last because a customer is locked before its conversation.
      assertAiMode(await lockConversation(transactionContext, business.id, details.conversation.id))
    })
  }
  actions.push(action)
}
