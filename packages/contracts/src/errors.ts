import { z } from 'zod'

import { AUTH_ERROR_STATUSES } from './auth.ts'
import { BILLING_ERROR_STATUSES } from './billing.ts'
import { BUSINESS_ERROR_STATUSES } from './businesses.ts'
import { CAMPAIGN_ERROR_STATUSES } from './campaigns.ts'
import { CATALOG_ERROR_STATUSES } from './catalog.ts'
import { CHANNEL_ERROR_STATUSES } from './channels.ts'
import { CRM_ERROR_STATUSES } from './crm.ts'
import { IMPORT_ERROR_STATUSES } from './customer-imports.ts'
import { CUSTOMER_ERROR_STATUSES } from './customers.ts'
import { EVENT_ERROR_STATUSES } from './events.ts'
import { KNOWLEDGE_ERROR_STATUSES } from './knowledge.ts'
import { MEDIA_ERROR_STATUSES } from './media.ts'
import { MESSAGE_ERROR_STATUSES } from './messages.ts'
import { ORDER_ERROR_STATUSES } from './orders.ts'
import { PAYMENT_ERROR_STATUSES } from './payments.ts'
import { SIMULATOR_ERROR_STATUSES } from './simulator.ts'
import { TEAM_ERROR_STATUSES } from './team.ts'
import { TEMPLATE_ERROR_STATUSES } from './templates.ts'

/** HTTP status of every error code. The app has a translated text for each code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  body_too_large: 413,
  file_too_large: 413,
  unsupported_file_type: 415,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 503,
  ...AUTH_ERROR_STATUSES,
  ...BILLING_ERROR_STATUSES,
  ...BUSINESS_ERROR_STATUSES,
  ...CAMPAIGN_ERROR_STATUSES,
  ...CATALOG_ERROR_STATUSES,
  ...CHANNEL_ERROR_STATUSES,
  ...CRM_ERROR_STATUSES,
  ...CUSTOMER_ERROR_STATUSES,
  ...EVENT_ERROR_STATUSES,
  ...IMPORT_ERROR_STATUSES,
  ...MEDIA_ERROR_STATUSES,
  ...KNOWLEDGE_ERROR_STATUSES,
  ...MESSAGE_ERROR_STATUSES,
  ...ORDER_ERROR_STATUSES,
  ...PAYMENT_ERROR_STATUSES,
  ...SIMULATOR_ERROR_STATUSES,
  ...TEAM_ERROR_STATUSES,
  ...TEMPLATE_ERROR_STATUSES,
} as const
export type ErrorCode = keyof typeof ERROR_STATUSES

/** `code` is an open string, so that an installed app accepts the codes of a newer server. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>
