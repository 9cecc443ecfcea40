import type { Item } from '@recado/contracts/catalog'
import { calculateOrderTotal, MAX_ORDER_LINE_COUNT } from '@recado/contracts/orders'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { FormControlProps } from '@/components/form/form-control'
import { Button } from '@/components/ui/Button'
import { Field } from '@/components/ui/Field'
import { Text } from '@/components/ui/Text'
import { ItemPicker } from '@/features/catalog/ItemPicker'
import { useAccount } from '@/lib/account-context'
import { useMoneyFormatter } from '@/lib/money'

import type { DraftLine } from './draft-lines'
import { changeLineQty } from './draft-lines'
import { DraftLineRow } from './DraftLineRow'

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
})

/** The value has item ids and quantities. The total shown is a preview: the server prices the order. */
export function OrderLinesField<Input extends FieldValues, Output>({ control, name }: FormControlProps<Input, Output>): ReactNode {
  const { t } = useTranslation('orders')
  const { currency } = useAccount().business
  const formatAmount = useMoneyFormatter()
  const { field, fieldState } = useController({ control, name })
  const [lines, setLines] = useState<DraftLine[]>([])
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const total = calculateOrderTotal(lines.map(({ item, qty }) => ({ qty, unitPrice: item.price })))

  function changeQty(item: Item, qtyChange: number): void {
    const newLines = changeLineQty(lines, item, qtyChange)
    setLines(newLines)
    field.onChange(newLines.map(line => ({ itemId: line.item.id, qty: line.qty })))
  }

  return (
    <>
      <Field label={t('items')} error={fieldState.error?.message}>
        {lines.map(line => <DraftLineRow key={line.item.id} line={line} onChangeQty={qtyChange => changeQty(line.item, qtyChange)} />)}
        <Button label={t('addItem')} icon={Plus} variant="secondary" isDisabled={lines.length >= MAX_ORDER_LINE_COUNT} onPress={() => setIsPickerOpen(true)} />
      </Field>
      <View style={styles.total}>
        <Text font="semibold">{t('total')}</Text>
        <Text size="figure" font="semibold">{formatAmount(total)}</Text>
      </View>
      <ItemPicker
        title={t('addItem')}
        isOpen={isPickerOpen}
        isSelectable={item => item.stock !== 0 && item.currency === currency}
        onSelect={item => changeQty(item, 1)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  )
}
