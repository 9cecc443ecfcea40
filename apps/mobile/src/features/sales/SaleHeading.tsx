import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { AmountStatusProps } from '@/components/common/AmountStatus'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  description: { textAlign: 'center' },
})

/** The top of the detail screen of an order or payment link. */
export function SaleHeading({ amount, status, description }: AmountStatusProps & { description?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text size="title" font="semibold" numberOfLines={1} adjustsFontSizeToFit>{amount}</Text>
      {description !== undefined && <Text color="textSecondary" style={styles.description}>{description}</Text>}
      <StatusLabel {...status} />
    </View>
  )
}
