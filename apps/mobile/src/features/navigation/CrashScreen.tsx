import * as Sentry from '@sentry/react-native'
import type { ErrorBoundaryProps } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { Placeholder } from '@/components/ui/Placeholder'

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  useEffect(() => {
    Sentry.captureException(error)
  }, [error])
  return (
    <Screen>
      <Placeholder icon={CircleAlert} title={t('errors.internal_error')} action={{ label: t('retry'), onPress: retry }} />
    </Screen>
  )
}
