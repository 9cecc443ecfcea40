import type { Campaign, CampaignStatus } from '@recado/contracts/campaigns'
import { useTranslation } from 'react-i18next'

import type { StatusAppearance } from '@/components/common/AmountStatus'
import { useDateFormatter } from '@/lib/dates'
import type { Tone } from '@/theme/tokens'

const STATUS_TONES: Record<CampaignStatus, Tone> = { scheduled: 'warning', sending: 'warning', done: 'success', failed: 'danger', cancelled: 'neutral' }

export const SUMMARY_COUNT_NAMES = ['sent', 'delivered', 'read', 'failed'] as const

/** `description` states the start time and the number of recipients. */
export function useCampaignFacts({ status, scheduledAt, createdAt, recipientCount }: Campaign): { status: StatusAppearance, description: string } {
  const { t } = useTranslation('campaigns')
  const { formatDate } = useDateFormatter()
  return {
    status: { label: t(`statuses.${status}`), tone: STATUS_TONES[status] },
    description: `${formatDate(scheduledAt ?? createdAt, 'dateTime')} · ${t('recipientCount', { count: recipientCount })}`,
  }
}
