import type { Receipt } from '@recado/contracts/message-content'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { PropsWithChildren, ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { MIN_TOUCH_SIZE } from '@/theme/tokens'

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
})

/** One line for a payment. Pressing it shows `children`, the automatic messages that the customer received. */
export function ReceiptNotice({ receipt, children }: PropsWithChildren<{ receipt: Receipt }>): ReactNode {
  const { t } = useTranslation('chat')
  const [isExpanded, setIsExpanded] = useState(false)
  const label = t(receipt.isBookingConfirmed ? 'receipt.booking' : 'receipt.payment', { providerName: PAYMENT_PROVIDERS[receipt.provider].name })
  return (
    <>
      <Touchable aria-expanded={isExpanded} style={styles.notice} onPress={() => setIsExpanded(!isExpanded)}>
        <Icon icon={CircleCheck} size={14} color="success" />
        <Text size="secondary" color="textSecondary" style={styles.label}>{label}</Text>
      </Touchable>
      {isExpanded && children}
    </>
  )
}
