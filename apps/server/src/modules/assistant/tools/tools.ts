import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import type { ReplySession } from '../reply-session.ts'
import { createRequestHandoffTool, createSetCategoryTool } from './conversation-tools.ts'
import { createSaveCustomerFieldTool } from './save-customer-field.ts'
import { createSearchKnowledgeTool } from './search-knowledge.ts'

/** A factory returns null when its tool does not apply to the session. */
const TOOL_FACTORIES = [
  createRequestHandoffTool,
  createSaveCustomerFieldTool,
  createSearchKnowledgeTool,
  createSetCategoryTool,
]

export function createTools(context: ServerContext, session: ReplySession): ResponderTool[] {
  return TOOL_FACTORIES.map(createTool => createTool(context, session)).filter(tool => tool !== null)
}
