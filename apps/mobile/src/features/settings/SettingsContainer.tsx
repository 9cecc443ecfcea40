import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { endSession } from '@/features/auth/auth-mutations'
import { useOutboxStore } from '@/features/outbox/outbox-store'
import { useAccount, usePermission } from '@/lib/account-context'
import { saveLanguage, useLocale } from '@/lib/i18n'

import { SettingsView } from './SettingsView'
import { useSettingsSections } from './use-settings-sections'

export function SettingsContainer(): ReactNode {
  const { t } = useTranslation('auth')
  const { requestConfirmation } = useDeviceServices()
  const { member, business } = useAccount()
  const locale = useLocale()
  const sections = useSettingsSections()
  const canDeleteAccount = usePermission('account.delete')
  const unsentCount = useOutboxStore(state => state.entries.length)

  async function confirmSignOut(): Promise<void> {
    const message = unsentCount > 0 ? t('signOutUnsentMessage', { count: unsentCount }) : t('signOutMessage')
    if (await requestConfirmation({ title: t('signOutTitle'), message, confirmLabel: t('signOut'), isDestructive: true })) {
      await endSession()
    }
  }

  return (
    <SettingsView
      member={member}
      business={business}
      sections={sections}
      locale={locale}
      canDeleteAccount={canDeleteAccount}
      onOpenLink={router.navigate}
      onChangeLocale={saveLanguage}
      onSignOut={confirmSignOut}
    />
  )
}
