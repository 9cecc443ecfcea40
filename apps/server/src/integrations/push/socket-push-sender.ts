import type { Notification } from '@recado/contracts/notifications'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import type { RateLimit } from '../../infrastructure/rate-limits.ts'
import { resetRateLimit, tryConsumeRateLimit } from '../../infrastructure/rate-limits.ts'
import { emitEvent, getMemberRoom } from '../../infrastructure/realtime.ts'
import type { PushRecipient, PushSender } from './push-sender.ts'

const EMAILS_PER_TOPIC: RateLimit = { name: 'notification-emails', maxCount: 1, windowSeconds: 15 * 60 }

async function sendThrottledEmail(context: ServerContext, { memberId, email, locale }: PushRecipient, { topic, title, body }: Notification): Promise<void> {
  const throttleSubject = `${memberId}:${topic}`
  if (await tryConsumeRateLimit(context, EMAILS_PER_TOPIC, throttleSubject) > 0) {
    return
  }
  try {
    const paragraphs = [body, translateText(locale, 'notifications:openApp')]
    await context.integrations.mailer.sendEmail({ to: email, locale, subject: title, heading: title, paragraphs })
  }
  catch (error) {
    // The throttle must not suppress the retry of an email that was never sent.
    await resetRateLimit(context, EMAILS_PER_TOPIC, throttleSubject)
    throw error
  }
}

/** Needs no push vendor: a connected app shows the notification, and a member without one gets an email. */
export const socketPushSender: PushSender = {
  async sendPush(context, recipient, notification) {
    const room = getMemberRoom(recipient.memberId)
    if (await context.realtime.countSockets(room) > 0) {
      emitEvent(context, room, 'notification.new', notification)
    }
    else {
      await sendThrottledEmail(context, recipient, notification)
    }
  },
}
