import type { Permission } from '@recado/contracts/permissions'
import type { Href } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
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
      title: t('sections.business'),
      links: [
        { title: t('links.channels'), icon: MessagesSquare, href: '/settings/channels', permission: 'channels.manage' },
      ],
    },
  ]
  return sections
    .map(section => ({ ...section, links: section.links.filter(link => isPermitted(link.permission)) }))
    .filter(section => section.links.length > 0)
}
