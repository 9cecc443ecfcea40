import type { AgendaEvent } from '@recado/contracts/events'
import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import User from 'lucide-react-native/icons/user'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { AttachedLinkRow } from '@/features/payments/AttachedLinkRow'
import { getCustomerName } from '@/lib/customer-name'
import { useMinutesFormatter } from '@/lib/durations'
import { formatPhone } from '@/lib/phone'

export interface EventLinkProps {
  onOpenChat: (conversationId: string) => void
  onOpenPaymentLink: (linkId: string) => void
  onOpenVideoLink: (url: string) => void
}

export function EventFacts({ event, onOpenChat, onOpenPaymentLink, onOpenVideoLink }: EventLinkProps & { event: AgendaEvent }): ReactNode {
  const { t } = useTranslation('agenda')
  const formatMinutes = useMinutesFormatter()
  const { customer, conversationId, location, videoLink, paymentLinkId } = event
  return (
    <>
      <Section>
        <ListRow icon={Clock} title={t(`types.${event.type}`)} value={formatMinutes(event.durationMin)} />
        {location ? <ListRow icon={MapPin} title={location} /> : null}
        {videoLink !== null && <ListRow icon={Video} title={t('joinVideoCall')} description={new URL(videoLink).hostname} onPress={() => onOpenVideoLink(videoLink)} />}
      </Section>
      {customer && (
        <Section footer={event.status === 'pending_payment' ? t(videoLink ? 'prepayVideoHint' : 'prepayHint') : undefined}>
          <ListRow icon={User} title={getCustomerName(customer)} description={formatPhone(customer.phone)} />
          {conversationId !== null && <ListRow icon={MessageCircle} title={t('openChat')} onPress={() => onOpenChat(conversationId)} />}
          {paymentLinkId !== null && <AttachedLinkRow linkId={paymentLinkId} onPress={onOpenPaymentLink} />}
        </Section>
      )}
    </>
  )
}
