import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import type { ReplySession } from '../reply-session.ts'
import { createListAvailableSlotsTool, createListCustomerBookingsTool } from './agenda-tools.ts'
import { createSearchCatalogTool, createSendItemImageTool } from './catalog-tools.ts'
import { createCancelBookingTool, createRescheduleBookingTool } from './change-booking.ts'
import { createRequestHandoffTool, createSetCategoryTool } from './conversation-tools.ts'
import { createBookingTool } from './create-booking.ts'
import { createGetPaymentStatusTool } from './get-payment-status.ts'
import { createCalculateOrderTotalTool, createOrderTool } from './order-tools.ts'
import { createSaveCustomerFieldTool } from './save-customer-field.ts'
import { createSearchKnowledgeTool } from './search-knowledge.ts'

/** A factory returns null when its tool does not apply to the session. */
const TOOL_FACTORIES = [
  createRequestHandoffTool,
  createSaveCustomerFieldTool,
  createSearchKnowledgeTool,
  createSetCategoryTool,
  createSearchCatalogTool,
  createSendItemImageTool,
  createListAvailableSlotsTool,
  createBookingTool,
  createListCustomerBookingsTool,
  createRescheduleBookingTool,
  createCancelBookingTool,
  createCalculateOrderTotalTool,
  createOrderTool,
  createGetPaymentStatusTool,
]

export function createTools(context: ServerContext, session: ReplySession): ResponderTool[] {
  return TOOL_FACTORIES.map(createTool => createTool(context, session)).filter(tool => tool !== null)
}
