import Inbox from 'lucide-react-native/icons/inbox'
import Settings from 'lucide-react-native/icons/settings'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { TabDefinition } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'
import { useInboxSummaryQuery } from '@/features/inbox/inbox-queries'
import { formatUnreadCount } from '@/features/inbox/unread-count'

export function TabsLayout(): ReactNode {
  const { t } = useTranslation()
  const services = useDeviceServices()
  const unreadCount = useInboxSummaryQuery().data?.unreadConversationCount
  const unreadBadge = unreadCount ? formatUnreadCount(unreadCount) : undefined
  const tabs: TabDefinition[] = [
    { routeName: '(inbox)', label: t('tabs.inbox'), icon: Inbox, nativeIcon: { sf: 'tray', md: 'inbox' }, badge: unreadBadge },
    { routeName: 'sales', label: t('tabs.sales'), icon: ShoppingBag, nativeIcon: { sf: 'bag', md: 'shopping_bag' } },
    { routeName: 'settings', label: t('tabs.settings'), icon: Settings, nativeIcon: { sf: 'gearshape', md: 'settings' } },
  ]
  return <services.TabNavigator tabs={tabs} />
}
