import type { Business, Locale, Member } from '@recado/contracts/businesses'
import type { Href } from 'expo-router'
import Languages from 'lucide-react-native/icons/languages'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/ScreenHeader'
import { ListRow } from '@/components/ui/ListRow'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { LANGUAGE_OPTIONS } from '@/lib/i18n'

import type { SettingsSection } from './use-settings-sections'

interface SettingsViewProps {
  member: Member
  business: Business
  sections: SettingsSection[]
  locale: Locale
  canDeleteAccount: boolean
  onOpenLink: (href: Href) => void
  onChangeLocale: (locale: Locale) => void
  onSignOut: () => void
}

export function SettingsView({ member, business, sections, locale, canDeleteAccount, onOpenLink, onChangeLocale, onSignOut }: SettingsViewProps): ReactNode {
  const { t } = useTranslation(['settings', 'accountDeletion', 'auth', 'common'])
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false)
  const languageName = LANGUAGE_OPTIONS.find(option => option.value === locale)?.label

  return (
    <Screen header={<TabHeader title={t('common:tabs.settings')} />} isGrouped>
      <ScrollContent>
        <Section>
          <ListRow title={member.name} description={`${t(`common:roles.${member.role}`)} · ${business.name}`} leading={<Avatar name={member.name} />} onPress={() => onOpenLink('/personal-profile')} />
        </Section>
        {sections.map(section => (
          <Section key={section.title} title={section.title}>
            {section.links.map(link => <ListRow key={link.title} title={link.title} icon={link.icon} onPress={() => onOpenLink(link.href)} />)}
          </Section>
        ))}
        <Section title={t('sections.account')}>
          <ListRow title={t('language')} value={languageName} icon={Languages} onPress={() => setIsLanguageSheetOpen(true)} />
          <ListRow title={t('auth:signOut')} icon={LogOut} accessory={false} onPress={onSignOut} />
          {canDeleteAccount && <ListRow title={t('accountDeletion:title')} icon={Trash} isDestructive onPress={() => onOpenLink('/settings/delete-account')} />}
        </Section>
      </ScrollContent>
      <OptionSheet
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        selectedValue={locale}
        isOpen={isLanguageSheetOpen}
        onSelect={onChangeLocale}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
    </Screen>
  )
}
