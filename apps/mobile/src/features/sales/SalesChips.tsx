import type { Conversation } from '@recado/contracts/conversations'
import { isWindowOpen } from '@recado/contracts/messaging-window'
import { AUTOMATIC_TEMPLATE_NAMES } from '@recado/contracts/templates'
import { router } from 'expo-router'
import Link from 'lucide-react-native/icons/link'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/Chip'
import { useTemplatesQuery } from '@/features/templates/template-queries'
import { usePermissionCheck } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'
import { listPagedItems } from '@/lib/paged-data'

/** Chat's two sales actions, with `children` between them. A link or order that cannot reach the customer is created without being sent. */
export function SalesChips({ conversation, children }: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { t } = useTranslation(['payments', 'orders'])
  const isPermitted = usePermissionCheck()
  const isOffline = useIsOffline()
  const linkTemplatesQuery = useTemplatesQuery({ sendable: true, name: AUTOMATIC_TEMPLATE_NAMES.paymentLink })
  const hasLinkTemplate = listPagedItems(linkTemplatesQuery.data).some(({ channelId }) => channelId === conversation.channelId)

  function openEditor(pathname: '/payment-link-editor' | '/order-editor', { hasTemplate = false } = {}): void {
    const canSend = conversation.channel.status === 'connected' && (hasTemplate || isWindowOpen(conversation.lastInboundAt, new Date()))
    router.push({ pathname, params: { customerId: conversation.customer.id, ...canSend && { conversationId: conversation.id } } })
  }

  return (
    <>
      {isPermitted('paymentLinks.manage') && <Chip label={t('sendLink')} icon={Link} isDisabled={isOffline} onPress={() => openEditor('/payment-link-editor', { hasTemplate: hasLinkTemplate })} />}
      {children}
      {isPermitted('orders.manage') && <Chip label={t('orders:newOrder')} icon={ShoppingBag} isDisabled={isOffline} onPress={() => openEditor('/order-editor')} />}
    </>
  )
}
