import type { Notification } from '@recado/contracts/notifications'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import type { RateLimit } from '../../infrastructure/rate-limits.ts'
import { resetRateLimit, tryConsumeRateLimit } from '../../infrastructure/rate-limits.ts'
import { getMemberRoom } from '../../infrastructure/realtime.ts'
import type { PushRecipient, PushSender } from './push-sender.ts'

const ACKNOWLEDGEMENT_TIMEOUT_MS = 3000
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

/** Needs no push vendor: a member gets an email unless one of their apps confirms that it has shown the notification. */
export const socketPushSender: PushSender = {
  async sendPush(context, recipient, notification) {
    // An open socket is not enough: the app can be suspended, or lack the notification permission.
    const event = { room: getMemberRoom(recipient.memberId), name: 'notification.new', payload: notification }
    const responses = await context.realtime.emitWithAcknowledgements(event, ACKNOWLEDGEMENT_TIMEOUT_MS)
    if (!responses.includes(true)) {
      await sendThrottledEmail(context, recipient, notification)
    }
  },
}
