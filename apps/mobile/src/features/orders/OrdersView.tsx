import type { Order, OrderStatus } from '@recado/contracts/orders'
import { ORDER_STATUSES } from '@recado/contracts/orders'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { FilterChips } from '@/components/ui/FilterChips'
import { Placeholder } from '@/components/ui/Placeholder'

import { OrderRow } from './OrderRow'

interface OrdersViewProps {
  ordersQuery: PagedQueryState<Order>
  status: OrderStatus | undefined
  onChangeStatus: (status: OrderStatus | undefined) => void
  onOpenOrder: (orderId: string) => void
  /** Absent for members who can only read orders. */
  onCreateOrder?: () => void
}

export function OrdersView({ ordersQuery, status, onChangeStatus, onOpenOrder, onCreateOrder }: OrdersViewProps): ReactNode {
  const { t } = useTranslation(['orders', 'payments'])
  const emptyState = status
    ? <Placeholder icon={ShoppingBag} title={t('noMatches')} action={{ label: t('payments:showAll'), variant: 'secondary', onPress: () => onChangeStatus(undefined) }} />
    : <Placeholder icon={ShoppingBag} title={t('emptyTitle')} description={t('emptyDescription')} action={onCreateOrder && { label: t('create'), onPress: onCreateOrder }} />
  return (
    <>
      <FilterChips options={ORDER_STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))} value={status} onChange={onChangeStatus} />
      <PagedList query={ordersQuery} renderItem={({ item }) => <OrderRow order={item} onPress={onOpenOrder} />} emptyState={emptyState} />
    </>
  )
}
