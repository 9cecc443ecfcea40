import type { Permission } from '@recado/contracts/permissions'
import type { Href } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Clock from 'lucide-react-native/icons/clock'
import CreditCard from 'lucide-react-native/icons/credit-card'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Gauge from 'lucide-react-native/icons/gauge'
import Gem from 'lucide-react-native/icons/gem'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Store from 'lucide-react-native/icons/store'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { usePermissionCheck } from '@/lib/account-context'

interface SettingsLink {
  title: string
  icon: LucideIcon
  href: Href
  permission: Permission
}

export interface SettingsSection {
  title: string
  links: SettingsLink[]
}

/** The screens under Settings that this member may open. */
export function useSettingsSections(): SettingsSection[] {
  const { t } = useTranslation('settings')
  const isPermitted = usePermissionCheck()
  const sections: SettingsSection[] = [
    {
      title: t('sections.billing'),
      links: [
        { title: t('links.dashboard'), icon: Gauge, href: '/settings/dashboard', permission: 'plan.manage' },
        { title: t('links.plan'), icon: Gem, href: '/plan', permission: 'plan.manage' },
        { title: t('links.transactions'), icon: ReceiptText, href: '/settings/transactions', permission: 'transactions.manage' },
      ],
    },
    {
      title: t('sections.assistant'),
      links: [
        { title: t('links.assistantProfile'), icon: Sparkles, href: '/assistant-profile', permission: 'assistant.manage' },
        { title: t('links.knowledge'), icon: BookOpen, href: '/knowledge', permission: 'assistant.manage' },
        { title: t('links.simulator'), icon: FlaskConical, href: '/simulator', permission: 'assistant.manage' },
      ],
    },
    {
      title: t('sections.business'),
      links: [
        { title: t('links.businessProfile'), icon: Store, href: '/business-profile', permission: 'business.manage' },
        { title: t('links.businessHours'), icon: Clock, href: '/business-hours', permission: 'business.manage' },
        { title: t('links.team'), icon: Users, href: '/settings/team', permission: 'team.manage' },
        { title: t('links.channels'), icon: MessagesSquare, href: '/settings/channels', permission: 'channels.manage' },
        { title: t('links.paymentProviders'), icon: CreditCard, href: '/payment-providers', permission: 'paymentProviders.manage' },
      ],
    },
  ]
  return sections
    .map(section => ({ ...section, links: section.links.filter(link => isPermitted(link.permission)) }))
    .filter(section => section.links.length > 0)
}
