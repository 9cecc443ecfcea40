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

function useHasTemplate(name: string, channelId: string): boolean {
  const templatesQuery = useTemplatesQuery({ sendable: true, name })
  return listPagedItems(templatesQuery.data).some(template => template.channelId === channelId)
}

/** Chat's two sales actions, with `children` between them. A link or order that cannot reach the customer is created without being sent. */
export function SalesChips({ conversation, children }: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { t } = useTranslation(['payments', 'orders'])
  const isPermitted = usePermissionCheck()
  const isOffline = useIsOffline()
  const hasLinkTemplate = useHasTemplate(AUTOMATIC_TEMPLATE_NAMES.paymentLink, conversation.channelId)
  const hasOrderTemplate = useHasTemplate(AUTOMATIC_TEMPLATE_NAMES.order, conversation.channelId)
  // An order with a link is sent as the link's template, and that choice is made in the editor.
  const hasBothTemplates = hasLinkTemplate && hasOrderTemplate

  function openEditor(pathname: '/payment-link-editor' | '/order-editor', { hasTemplate }: { hasTemplate: boolean }): void {
    const canSend = conversation.channel.status === 'connected' && (hasTemplate || isWindowOpen(conversation.lastInboundAt, new Date()))
    router.push({ pathname, params: { customerId: conversation.customer.id, ...canSend && { conversationId: conversation.id } } })
  }

  return (
    <>
      {isPermitted('paymentLinks.manage') && <Chip label={t('sendLink')} icon={Link} isDisabled={isOffline} onPress={() => openEditor('/payment-link-editor', { hasTemplate: hasLinkTemplate })} />}
      {children}
      {isPermitted('orders.manage') && <Chip label={t('orders:newOrder')} icon={ShoppingBag} isDisabled={isOffline} onPress={() => openEditor('/order-editor', { hasTemplate: hasBothTemplates })} />}
    </>
  )
}
