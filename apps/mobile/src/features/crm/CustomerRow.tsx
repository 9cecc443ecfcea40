import type { Customer } from '@recado/contracts/customers'
import { isPositiveAmount } from '@recado/contracts/money'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTagFormatter } from '@/features/customers/use-tag-formatter'
import { getCustomerName } from '@/lib/customer-name'
import { useMoneyFormatter } from '@/lib/money'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

import { useLastContact } from './use-last-contact'

const MAX_VISIBLE_TAG_COUNT = 3

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  details: { flex: 1, gap: 3, paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.separator },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
}))

export function CustomerRow({ customer, onPress }: { customer: Customer, onPress: (customerId: string) => void }): ReactNode {
  const styles = useStyles()
  const formatAmount = useMoneyFormatter()
  const lastContact = useLastContact(customer)
  const formatTag = useTagFormatter()
  const hiddenTagCount = customer.tags.length - MAX_VISIBLE_TAG_COUNT
  return (
    <Touchable style={styles.row} onPress={() => onPress(customer.id)}>
      <Avatar name={customer.displayName} />
      <View style={styles.details}>
        <View style={styles.line}>
          <Text font="semibold" numberOfLines={1} style={styles.name}>{getCustomerName(customer)}</Text>
          <Text size="secondary" font="mono" color={isPositiveAmount(customer.totalPaid) ? 'textPrimary' : 'textSecondary'}>{formatAmount(customer.totalPaid)}</Text>
        </View>
        <Text size="secondary" color="textSecondary" numberOfLines={1}>{lastContact}</Text>
        {customer.tags.length > 0 && (
          <View style={styles.line}>
            {customer.tags.slice(0, MAX_VISIBLE_TAG_COUNT).map(tag => <Badge key={tag} label={formatTag(tag)} />)}
            {hiddenTagCount > 0 && <Text size="caption" color="textSecondary">{`+${hiddenTagCount}`}</Text>}
          </View>
        )}
      </View>
    </Touchable>
  )
}
