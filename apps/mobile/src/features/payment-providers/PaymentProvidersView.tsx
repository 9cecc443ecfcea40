import type { PaymentProviderKind, PaymentProviderStatus } from '@recado/contracts/payment-providers'
import CreditCard from 'lucide-react-native/icons/credit-card'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Placeholder } from '@/components/ui/Placeholder'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Text } from '@/components/ui/Text'

import { ProviderCard } from './ProviderCard'

interface PaymentProvidersViewProps {
  providersQuery: QueryState<PaymentProviderStatus[]>
  currency: string
  onConnect: (provider: PaymentProviderKind) => void
  onDisconnect: (provider: PaymentProviderKind) => void
}

export function PaymentProvidersView({ providersQuery, currency, onConnect, onDisconnect }: PaymentProvidersViewProps): ReactNode {
  const { t } = useTranslation('paymentProviders')

  function renderProviders(statuses: PaymentProviderStatus[]): ReactNode {
    if (statuses.length === 0) {
      return <Placeholder icon={CreditCard} title={t('emptyTitle', { currency })} description={t('emptyDescription')} />
    }
    return (
      <ScrollContent>
        <Text color="textSecondary">{t('introduction', { currency })}</Text>
        {statuses.map(status => (
          <ProviderCard key={status.provider} status={status} onConnect={() => onConnect(status.provider)} onDisconnect={() => onDisconnect(status.provider)} />
        ))}
      </ScrollContent>
    )
  }

  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      <QueryContent query={providersQuery}>{renderProviders}</QueryContent>
    </Screen>
  )
}
