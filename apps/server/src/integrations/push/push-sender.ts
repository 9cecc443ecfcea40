import type { Locale } from '@recado/contracts/businesses'
import type { Notification } from '@recado/contracts/notifications'

import type { ServerContext } from '../../infrastructure/context.ts'

export interface PushRecipient {
  memberId: string
  email: string
  locale: Locale
}

export interface PushSender {
  sendPush: (context: ServerContext, recipient: PushRecipient, notification: Notification) => Promise<void>
}
