import CreditCard from 'lucide-react-native/icons/credit-card'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Placeholder } from '@/components/ui/Placeholder'

/** `onOpenProviders` is absent for members who cannot connect one. */
export function NoProviderView({ onOpenProviders }: { onOpenProviders?: () => void }): ReactNode {
  const { t } = useTranslation(['payments', 'paymentProviders'])
  return (
    <Screen header={<StackHeader title={t('newLink')} isModal />}>
      <Placeholder
        icon={CreditCard}
        title={t('noProviderTitle')}
        description={t(onOpenProviders ? 'noProviderOwner' : 'noProviderAgent')}
        action={onOpenProviders && { label: t('paymentProviders:title'), onPress: onOpenProviders }}
      />
    </Screen>
  )
}
