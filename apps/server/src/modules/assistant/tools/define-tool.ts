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

export const SIMULATED_RESULT = { isDone: true, note: 'This is a test chat, so no payment link exists. Reply as usual, without a URL.' }

export function assertAiMode({ conversation }: ConversationDetails): void {
  if (conversation.mode !== 'ai') {
    throw new ApiError('forbidden', `The conversation has mode ${conversation.mode}`)
  }
}

/** The model receives the code and message of an `ApiError`, and no detail of any other error. */
export function defineTool<Input>(context: ServerContext, session: ReplySession, definition: ToolDefinition<Input>): ResponderTool {
  const { business, details } = session
  return {
    ...definition,
    async execute(input) {
      try {
        if (session.isHandoffRequested) {
          throw new ApiError('forbidden', 'The conversation is being handed off')
        }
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

function hasAction({ actions }: ReplySession, action: AssistantAction): boolean {
  return actions.some(earlierAction => isDeepStrictEqual(earlierAction, action))
}

export function recordAction(session: ReplySession, action: AssistantAction): void {
  if (!hasAction(session, action)) {
    session.actions.push(action)
  }
}

/**
 * For a write that is safe to repeat in a later job. It records `action` and runs `writeChanges` in a transaction,
 * unless this session has already performed the same action or belongs to the Simulator.
 */
export async function performAction(
  context: ServerContext,
  session: ReplySession,
  action: AssistantAction,
  writeChanges: (transactionContext: ServerContext, details: ConversationDetails) => Promise<unknown>,
): Promise<void> {
  const { business, details, actions } = session
  if (hasAction(session, action)) {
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
