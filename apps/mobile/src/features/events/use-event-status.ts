import type { AgendaEvent, EventStatus } from '@recado/contracts/events'
import { useTranslation } from 'react-i18next'

import type { StatusAppearance } from '@/components/common/AmountStatus'
import type { Tone } from '@/theme/tokens'

const STATUS_TONES: Record<EventStatus, Tone> = { pending_payment: 'warning', confirmed: 'success', cancelled: 'neutral', done: 'neutral', expired: 'neutral' }

export function useEventStatus(): (event: AgendaEvent) => StatusAppearance {
  const { t } = useTranslation('agenda')
  return ({ status, needsNewTime }) => needsNewTime ? { label: t('needsNewTime'), tone: 'warning' } : { label: t(`statuses.${status}`), tone: STATUS_TONES[status] }
}
