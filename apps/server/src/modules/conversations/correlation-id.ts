import { z } from 'zod'

/** One attempt to send a message. The time keeps the statuses of an earlier attempt from matching after Retry. */
export interface SendAttempt {
  messageId: string
  attemptedAt: Date
}

const correlationIdSchema = z.tuple([z.uuid(), z.iso.datetime()])

export function formatCorrelationId({ messageId, attemptedAt }: SendAttempt): string {
  return `${messageId}@${attemptedAt.toISOString()}`
}

/** Returns null for the callback data of another app on the same number. */
export function parseCorrelationId(correlationId: string | null): SendAttempt | null {
  const { data } = correlationIdSchema.safeParse(correlationId?.split('@'))
  return data ? { messageId: data[0], attemptedAt: new Date(data[1]) } : null
}
