import type { Permission } from '@recado/contracts/permissions'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { Placeholder } from '@/components/ui/Placeholder'
import { usePermissionCheck } from '@/lib/account-context'

/** A deep link or a notification can name a screen that the member's own menus hide. */
export function RouteGuard({ permission, children }: PropsWithChildren<{ permission: Permission | undefined }>): ReactNode {
  const { t } = useTranslation()
  const isPermitted = usePermissionCheck()
  if (!permission || isPermitted(permission)) {
    return children
  }
  return (
    <Screen>
      <Placeholder icon={Lock} title={t('errors.forbidden')} action={{ label: t('goBack'), onPress: () => router.canGoBack() ? router.back() : router.replace('/') }} />
    </Screen>
  )
}
