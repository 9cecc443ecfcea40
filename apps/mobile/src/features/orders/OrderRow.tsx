import type { Order } from '@recado/contracts/orders'
import { summarizeOrderLines } from '@recado/contracts/orders'
import type { ReactNode } from 'react'

import { SaleRow } from '@/features/sales/SaleRow'
import { useMoneyFormatter } from '@/lib/money'

import { useOrderStatus } from './use-order-status'

export function OrderRow({ order, onPress }: { order: Order, onPress: (orderId: string) => void }): ReactNode {
  const formatAmount = useMoneyFormatter()
  const getStatus = useOrderStatus()
  return (
    <SaleRow
      customer={order.customer}
      description={`#${order.number} · ${summarizeOrderLines(order.lines)}`}
      createdAt={order.createdAt}
      amount={formatAmount(order.total, order.currency)}
      status={getStatus(order.status)}
      onPress={() => onPress(order.id)}
    />
  )
}
