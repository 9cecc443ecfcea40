import type { Conversation } from '@recado/contracts/conversations'
import { router } from 'expo-router'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/Chip'
import { usePermission } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'

export function BookingChip({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('agenda')
  const canBook = usePermission('agenda.manage')
  const isOffline = useIsOffline()
  const params = { customerId: conversation.customer.id, conversationId: conversation.id }
  return canBook && <Chip label={t('bookAppointment')} icon={CalendarPlus} isDisabled={isOffline} onPress={() => router.push({ pathname: '/event-editor', params })} />
}
