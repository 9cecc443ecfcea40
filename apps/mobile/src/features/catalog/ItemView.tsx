import type { Item } from '@recado/contracts/catalog'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Text } from '@/components/ui/Text'
import { useMoneyFormatter } from '@/lib/money'
import { SPACING } from '@/theme/tokens'

import { AvailabilityBadge } from './AvailabilityBadge'
import { ItemGallery } from './ItemGallery'
import { useItemFacts } from './use-item-facts'

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACING.xs },
  footer: { marginTop: 'auto' },
})

interface ItemViewProps {
  itemQuery: QueryState<Item>
  canManage: boolean
  areActionsDisabled: boolean
  onEdit: () => void
  onDelete: () => void
}

export function ItemView({ itemQuery, canManage, areActionsDisabled, onEdit, onDelete }: ItemViewProps): ReactNode {
  const { t } = useTranslation('catalog')
  const formatAmount = useMoneyFormatter()
  const getFacts = useItemFacts()
  const kind = itemQuery.data?.kind
  const editButton = <Button label={t('edit')} variant="secondary" isCompact isDisabled={areActionsDisabled} onPress={onEdit} />
  return (
    <Screen header={<StackHeader title={kind ? t(`kinds.${kind}`) : t('title')} actions={canManage && kind && editButton} />}>
      <QueryContent query={itemQuery}>
        {item => (
          <ScrollContent>
            {item.imageKeys.length > 0 && <ItemGallery imageKeys={item.imageKeys} />}
            <View style={styles.summary}>
              <AvailabilityBadge item={item} />
              <Text role="heading" size="figure" font="semibold">{item.name}</Text>
              <Text size="figure" font="mono">{formatAmount(item.price, item.currency)}</Text>
              <Text color="textSecondary">{getFacts(item)}</Text>
            </View>
            {item.description !== '' && <Text selectable>{item.description}</Text>}
            {canManage && <View style={styles.footer}><Button label={t('delete')} variant="danger" isDisabled={areActionsDisabled} onPress={onDelete} /></View>}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
