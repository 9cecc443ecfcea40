import { z } from 'zod'

import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { listPaymentLinks } from '../../payments/payment-links.ts'
import { addLinkSource } from '../record-sources.ts'
import type { ReplySession } from '../reply-session.ts'
import { defineTool } from './define-tool.ts'

const MAX_LINK_COUNT = 5

export function createGetPaymentStatusTool(context: ServerContext, session: ReplySession): ResponderTool {
  const { business, details } = session
  return defineTool(context, session, {
    name: 'getPaymentStatus',
    description: 'Get the status that the payment provider has reported for the payment links of this customer, newest first.',
    inputSchema: z.object({}),
    async execute() {
      if (!details) {
        return { links: [] }
      }
      const { items: links } = await listPaymentLinks(context, business.id, { customerId: details.customer.id, limit: MAX_LINK_COUNT })
      session.cards = links.slice(0, 1).map(({ id }) => ({ kind: 'paymentLink', id }))
      return { links: links.map(link => ({ ...addLinkSource(session, link), isPaid: link.status === 'paid' })) }
    },
  })
}
