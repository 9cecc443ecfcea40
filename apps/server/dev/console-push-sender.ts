import type { PushSender } from '../src/integrations/push/push-sender.ts'
import { socketPushSender } from '../src/integrations/push/socket-push-sender.ts'

/** Logs each push, and still delivers it so that a development build shows it. */
export const consolePushSender: PushSender = {
  async sendPush(context, recipient, notification) {
    console.log(`Push to ${recipient.email}: ${notification.title}: ${notification.body}`)
    await socketPushSender.sendPush(context, recipient, notification)
  },
}
