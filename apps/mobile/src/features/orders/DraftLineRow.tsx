import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { ItemCover } from '@/features/catalog/ItemCover'
import { useMoneyFormatter } from '@/lib/money'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { DraftLine } from './draft-lines'
import { getMaxQty } from './draft-lines'

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  labels: { flex: 1, gap: 2 },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.lg, backgroundColor: colors.neutralTint },
  qty: { minWidth: 20, textAlign: 'center' },
}))

export function DraftLineRow({ line: { item, qty }, onChangeQty }: { line: DraftLine, onChangeQty: (qtyChange: number) => void }): ReactNode {
  const { t } = useTranslation('orders')
  const styles = useStyles()
  const formatAmount = useMoneyFormatter()
  return (
    <View style={styles.row}>
      <ItemCover item={item} size={44} />
      <View style={styles.labels}>
        <Text numberOfLines={2}>{item.name}</Text>
        <Text size="secondary" font="mono" color="textSecondary">{formatAmount(item.price)}</Text>
      </View>
      <View style={styles.stepper}>
        <IconButton icon={Minus} label={t('decrease', { name: item.name })} onPress={() => onChangeQty(-1)} />
        <Text font="mono" aria-live="polite" style={styles.qty}>{qty}</Text>
        <IconButton icon={Plus} label={t('increase', { name: item.name })} isDisabled={qty >= getMaxQty(item)} onPress={() => onChangeQty(1)} />
      </View>
    </View>
  )
}
