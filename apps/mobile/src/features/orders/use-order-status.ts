import type { OrderStatus } from '@recado/contracts/orders'
import { useTranslation } from 'react-i18next'

import type { StatusAppearance } from '@/components/common/AmountStatus'
import type { Tone } from '@/theme/tokens'

const STATUS_TONES: Record<OrderStatus, Tone> = { new: 'warning', awaiting_payment: 'warning', paid: 'success', fulfilled: 'neutral', cancelled: 'neutral' }

export function useOrderStatus(): (status: OrderStatus) => StatusAppearance {
  const { t } = useTranslation('orders')
  return status => ({ label: t(`statuses.${status}`), tone: STATUS_TONES[status] })
}
