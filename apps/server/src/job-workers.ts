import type { JobWorker } from './infrastructure/jobs.ts'
import { ACCOUNT_DELETION_JOB_WORKERS } from './modules/account-deletion/jobs.ts'
import { AGENDA_JOB_WORKERS } from './modules/agenda/jobs.ts'
import { ASSISTANT_JOB_WORKERS } from './modules/assistant/jobs.ts'
import { AUTH_JOB_WORKERS } from './modules/auth/jobs.ts'
import { BILLING_JOB_WORKERS } from './modules/billing/jobs.ts'
import { CAMPAIGN_JOB_WORKERS } from './modules/campaigns/jobs.ts'
import { CATALOG_JOB_WORKERS } from './modules/catalog/jobs.ts'
import { CHANNEL_JOB_WORKERS } from './modules/channels/jobs.ts'
import { CHECKOUT_JOB_WORKERS } from './modules/checkout/jobs.ts'
import { CONVERSATION_JOB_WORKERS } from './modules/conversations/jobs.ts'
import { CRM_JOB_WORKERS } from './modules/crm/jobs.ts'
import { KNOWLEDGE_JOB_WORKERS } from './modules/knowledge/jobs.ts'
import { MEDIA_JOB_WORKERS } from './modules/media/jobs.ts'
import { NOTIFICATION_JOB_WORKERS } from './modules/notifications/jobs.ts'
import { PAYMENT_JOB_WORKERS } from './modules/payments/jobs.ts'
import { RETENTION_JOB_WORKERS } from './modules/retention/jobs.ts'
import { TEMPLATE_JOB_WORKERS } from './modules/templates/jobs.ts'

export const JOB_WORKERS: JobWorker[] = [
  ...ACCOUNT_DELETION_JOB_WORKERS,
  ...AGENDA_JOB_WORKERS,
  ...ASSISTANT_JOB_WORKERS,
  ...AUTH_JOB_WORKERS,
  ...BILLING_JOB_WORKERS,
  ...CAMPAIGN_JOB_WORKERS,
  ...CATALOG_JOB_WORKERS,
  ...CHANNEL_JOB_WORKERS,
  ...CHECKOUT_JOB_WORKERS,
  ...CONVERSATION_JOB_WORKERS,
  ...CRM_JOB_WORKERS,
  ...KNOWLEDGE_JOB_WORKERS,
  ...MEDIA_JOB_WORKERS,
  ...NOTIFICATION_JOB_WORKERS,
  ...PAYMENT_JOB_WORKERS,
  ...RETENTION_JOB_WORKERS,
  ...TEMPLATE_JOB_WORKERS,
]
