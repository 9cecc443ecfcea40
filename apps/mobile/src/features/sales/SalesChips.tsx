import type { Conversation } from '@recado/contracts/conversations'
import { isWindowOpen } from '@recado/contracts/messaging-window'
import { router } from 'expo-router'
import Link from 'lucide-react-native/icons/link'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/Chip'
import { usePermissionCheck } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'

/** Chat's two sales actions, with `children` between them. When the conversation takes no message, the link or order is created without being sent. */
export function SalesChips({ conversation, children }: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { t } = useTranslation(['payments', 'orders'])
  const isPermitted = usePermissionCheck()
  const isOffline = useIsOffline()

  function openEditor(pathname: '/payment-link-editor' | '/order-editor'): void {
    const canSend = conversation.channel.status === 'connected' && isWindowOpen(conversation.lastInboundAt, new Date())
    router.push({ pathname, params: { customerId: conversation.customer.id, ...canSend && { conversationId: conversation.id } } })
  }

  return (
    <>
      {isPermitted('paymentLinks.manage') && <Chip label={t('sendLink')} icon={Link} isDisabled={isOffline} onPress={() => openEditor('/payment-link-editor')} />}
      {children}
      {isPermitted('orders.manage') && <Chip label={t('orders:newOrder')} icon={ShoppingBag} isDisabled={isOffline} onPress={() => openEditor('/order-editor')} />}
    </>
  )
}
