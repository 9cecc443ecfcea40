import type { Payer } from '@recado/contracts/payments'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { AmountStatusProps } from '@/components/common/AmountStatus'
import { AmountStatus } from '@/components/common/AmountStatus'
import { Avatar } from '@/components/common/Avatar'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { getCustomerName } from '@/lib/customer-name'
import { useDateFormatter } from '@/lib/dates'
import { useNow } from '@/lib/use-now'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.separator },
  labels: { flexGrow: 1, width: 100, gap: 2 },
}))

interface SaleRowProps extends AmountStatusProps {
  customer: Payer
  description: string
  createdAt: string
  onPress: () => void
}

/** A list row of an order or payment link. */
export function SaleRow({ customer, description, createdAt, amount, status, onPress }: SaleRowProps): ReactNode {
  const styles = useStyles()
  const now = useNow()
  const { formatRecency } = useDateFormatter()
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      <Avatar name={customer.displayName} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text font="semibold" numberOfLines={1}>{getCustomerName(customer)}</Text>
          <Text size="secondary" color="textSecondary" numberOfLines={1}>{description}</Text>
          <Text size="caption" font="mono" color="textSecondary">{formatRecency(createdAt, now)}</Text>
        </View>
        <AmountStatus amount={amount} status={status} />
      </View>
    </Touchable>
  )
}
