import type { PaymentLink } from '@recado/contracts/payments'
import { router } from 'expo-router'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { useConversationsQuery } from '@/features/inbox/inbox-queries'
import { getCustomerName } from '@/lib/customer-name'
import { listPagedItems } from '@/lib/paged-data'
import { formatPhone } from '@/lib/phone'

/** The customer of an order or payment link, with a link to their latest conversation. */
export function CustomerSection({ customer }: { customer: PaymentLink['customer'] }): ReactNode {
  const { t } = useTranslation('agenda')
  const [conversation] = listPagedItems(useConversationsQuery({ customerId: customer.id }).data)
  return (
    <Section>
      <ListRow icon={User} title={getCustomerName(customer)} description={formatPhone(customer.phone)} />
      {conversation && <ListRow icon={MessageCircle} title={t('openChat')} onPress={() => router.push(`/chat/${conversation.id}`)} />}
    </Section>
  )
}
