import type { Item } from '@recado/contracts/catalog'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useMoneyFormatter } from '@/lib/money'
import { SPACING } from '@/theme/tokens'

import { AvailabilityBadge } from './AvailabilityBadge'
import { ItemCover } from './ItemCover'
import { useItemFacts } from './use-item-facts'

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingHorizontal: 6, paddingBottom: SPACING.lg },
  name: { marginTop: 6 },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm + 6 },
})

export function ItemTile({ item, onPress }: { item: Item, onPress: (itemId: string) => void }): ReactNode {
  const formatAmount = useMoneyFormatter()
  const getFacts = useItemFacts()
  return (
    <Touchable style={styles.tile} onPress={() => onPress(item.id)}>
      <ItemCover item={item} />
      <Text font="semibold" numberOfLines={2} style={styles.name}>{item.name}</Text>
      <Text font="mono">{formatAmount(item.price, item.currency)}</Text>
      <Text size="secondary" color="textSecondary" numberOfLines={2}>{getFacts(item)}</Text>
      <View style={styles.badge}><AvailabilityBadge item={item} /></View>
    </Touchable>
  )
}
