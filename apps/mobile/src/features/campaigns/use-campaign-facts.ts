import type { Campaign, CampaignStatus } from '@recado/contracts/campaigns'
import { useTranslation } from 'react-i18next'

import type { StatusAppearance } from '@/components/common/AmountStatus'
import { useDateFormatter } from '@/lib/dates'
import type { Tone } from '@/theme/tokens'

const STATUS_TONES: Record<CampaignStatus, Tone> = { draft: 'neutral', scheduled: 'warning', sending: 'warning', done: 'success', failed: 'danger', cancelled: 'neutral' }

export const SUMMARY_COUNT_NAMES = ['sent', 'delivered', 'read', 'failed'] as const

interface CampaignFacts {
  status: StatusAppearance
  /** The start time and the number of recipients, or when a draft was saved. */
  description: string
  audience: string
}

export function useCampaignFacts({ status, scheduledAt, createdAt, recipientCount, audience }: Campaign): CampaignFacts {
  const { t } = useTranslation('campaigns')
  const { formatDate } = useDateFormatter()
  return {
    status: { label: t(`statuses.${status}`), tone: STATUS_TONES[status] },
    description: status === 'draft'
      ? t('draft.savedAt', { time: formatDate(createdAt, 'dateTime') })
      : `${formatDate(scheduledAt ?? createdAt, 'dateTime')} · ${t('recipientCount', { count: recipientCount })}`,
    audience: `${t('recipients')}: ${[...audience.tags, ...audience.categories].join(', ') || t('allCustomers')}`,
  }
}
