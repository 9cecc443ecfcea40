import { z } from 'zod'

import type { WebhookEvent } from './channel-events.ts'
import { parseMessengerEntries } from './messenger-webhook.ts'
import { parseWhatsAppEntries } from './whatsapp-webhook.ts'

const envelopeSchema = z.object({ object: z.string(), entry: z.unknown() })

/** Converts every item of a webhook batch into a channel-neutral event. */
export function parseWebhook(payload: unknown): WebhookEvent[] {
  const envelope = envelopeSchema.safeParse(payload).data
  switch (envelope?.object) {
    case 'whatsapp_business_account':
      return parseWhatsAppEntries(envelope.entry)
    case 'page':
      return parseMessengerEntries('messenger', envelope.entry)
    case 'instagram':
      return parseMessengerEntries('instagram', envelope.entry)
    default:
      return []
  }
}
