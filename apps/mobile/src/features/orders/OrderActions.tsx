import type { OrderStatus } from '@recado/contracts/orders'
import { canChangeOrderStatus } from '@recado/contracts/orders'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import Check from 'lucide-react-native/icons/check'
import Link from 'lucide-react-native/icons/link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } })

export interface OrderActionProps {
  providers: PaymentProviderKind[]
  canManage: boolean
  areActionsDisabled: boolean
  onRequestPayment: (provider: PaymentProviderKind) => void
  onFulfil: () => void
  onCancel: () => void
}

export function OrderActions({ status, providers, canManage, areActionsDisabled, onRequestPayment, onFulfil, onCancel }: OrderActionProps & { status: OrderStatus }): ReactNode {
  const { t } = useTranslation('orders')
  return (
    <View style={styles.actions}>
      {canManage && canChangeOrderStatus(status, 'fulfilled') && <Button label={t('fulfil')} icon={Check} isDisabled={areActionsDisabled} onPress={onFulfil} />}
      {canChangeOrderStatus(status, 'awaiting_payment') && providers.map(provider => (
        <Button
          key={provider}
          label={t('requestPayment', { providerName: PAYMENT_PROVIDERS[provider].name })}
          icon={Link}
          variant="secondary"
          isDisabled={areActionsDisabled}
          onPress={() => onRequestPayment(provider)}
        />
      ))}
      {canManage && canChangeOrderStatus(status, 'cancelled') && <Button label={t('cancel')} variant="danger" isDisabled={areActionsDisabled} onPress={onCancel} />}
    </View>
  )
}
