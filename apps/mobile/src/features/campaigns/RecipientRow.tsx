import type { CampaignRecipient, RecipientStatus } from '@recado/contracts/campaigns'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/ui/ListRow'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { getCustomerName } from '@/lib/customer-name'
import { formatPhone } from '@/lib/phone'
import type { Tone } from '@/theme/tokens'

const STATUS_TONES: Record<RecipientStatus, Tone> = { queued: 'warning', sent: 'neutral', delivered: 'success', read: 'success', failed: 'danger', cancelled: 'neutral' }

interface RecipientRowProps {
  recipient: CampaignRecipient
  onOpenChat: (conversationId: string) => void
}

export function RecipientRow({ recipient: { customer, conversationId, status, error }, onOpenChat }: RecipientRowProps): ReactNode {
  const { t } = useTranslation(['campaigns', 'chat'])
  const errorText = error === 'no_phone' || error === 'unconfirmed' ? t(`recipientErrors.${error}`) : error && t(`chat:deliveryErrors.${error}`)
  return (
    <ListRow
      title={getCustomerName(customer)}
      description={errorText ?? formatPhone(customer.phone)}
      leading={<Avatar name={customer.displayName} />}
      accessory={<StatusLabel label={t(`recipientStatuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={conversationId ? () => onOpenChat(conversationId) : undefined}
    />
  )
}
