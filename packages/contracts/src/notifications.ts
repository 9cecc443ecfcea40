import { z } from 'zod'

/** Each topic is an Android notification channel and has its own email throttle. */
const NOTIFICATION_TOPICS = ['chat', 'agenda', 'business'] as const

export const notificationSchema = z.object({
  /** On the phone, a notification replaces an earlier one with the same key. */
  key: z.string(),
  topic: z.enum(NOTIFICATION_TOPICS),
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens, such as `/chat/{id}`. */
  path: z.string(),
})
export type Notification = z.infer<typeof notificationSchema>
