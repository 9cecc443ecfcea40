import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Inbox from 'lucide-react-native/icons/inbox'
import Settings from 'lucide-react-native/icons/settings'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { TabDefinition } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'
import { useInboxSummaryQuery } from '@/features/inbox/inbox-queries'
import { formatUnreadCount } from '@/features/inbox/unread-count'
import { usePermission } from '@/lib/account-context'

export function TabsLayout(): ReactNode {
  const { t } = useTranslation()
  const services = useDeviceServices()
  const unreadCount = useInboxSummaryQuery().data?.unreadConversationCount
  const unreadBadge = unreadCount ? formatUnreadCount(unreadCount) : undefined
  const canManageCrm = usePermission('crm.manage')
  const tabs: TabDefinition[] = [
    { routeName: '(inbox)', label: t('tabs.inbox'), icon: Inbox, nativeIcon: { sf: { default: 'tray', selected: 'tray.fill' }, md: 'inbox' }, badge: unreadBadge },
    { routeName: 'agenda', label: t('tabs.agenda'), icon: CalendarDays, nativeIcon: { sf: 'calendar', md: 'calendar_month' } },
    { routeName: 'sales', label: t('tabs.sales'), icon: ShoppingBag, nativeIcon: { sf: { default: 'bag', selected: 'bag.fill' }, md: 'shopping_bag' } },
    { routeName: 'crm', label: t('tabs.crm'), icon: Users, nativeIcon: { sf: { default: 'person.2', selected: 'person.2.fill' }, md: 'group' }, isHidden: !canManageCrm },
    { routeName: 'settings', label: t('tabs.settings'), icon: Settings, nativeIcon: { sf: { default: 'gearshape', selected: 'gearshape.fill' }, md: 'settings' } },
  ]
  return <services.TabNavigator tabs={tabs} />
}
