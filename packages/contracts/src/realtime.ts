import { z } from 'zod'

import { campaignSchema } from './campaigns.ts'
import { conversationSchema } from './conversations.ts'
import { eventSchema } from './events.ts'
import { messageSchema } from './messages.ts'
import { notificationSchema } from './notifications.ts'
import { paymentLinkSchema } from './payments.ts'

/** The first element of the app's query keys; `resource.invalidated` refetches the queries under it. */
export type ResourceName
  = | 'account'
    | 'assistant-profile'
    | 'business-hours'
    | 'campaigns'
    | 'channels'
    | 'conversations'
    | 'customers'
    | 'dashboard'
    | 'events'
    | 'inbox-summary'
    | 'items'
    | 'knowledge'
    | 'members'
    | 'messages'
    | 'onboarding'
    | 'orders'
    | 'payment-links'
    | 'payment-providers'
    | 'templates'

export const REALTIME_EVENT_SCHEMAS = {
  'message.new': messageSchema,
  'message.status': messageSchema,
  'conversation.updated': conversationSchema,
  'event.updated': eventSchema,
  'notification.new': notificationSchema,
  'payment.updated': paymentLinkSchema,
  'campaign.progress': campaignSchema,
  'resource.invalidated': z.object({ resource: z.string() }),
}
export type RealtimeEventName = keyof typeof REALTIME_EVENT_SCHEMAS
export type RealtimePayload<Name extends RealtimeEventName> = z.infer<typeof REALTIME_EVENT_SCHEMAS[Name]>
