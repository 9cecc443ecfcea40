import type { OrderStatus } from '@recado/contracts/orders'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { usePermission } from '@/lib/account-context'

import { useOrdersQuery } from './order-queries'
import { OrdersView } from './OrdersView'

export function OrdersContainer(): ReactNode {
  const [status, setStatus] = useState<OrderStatus>()
  const ordersQuery = useOrdersQuery({ status })
  const canManage = usePermission('orders.manage')
  return (
    <OrdersView
      ordersQuery={ordersQuery}
      status={status}
      onChangeStatus={setStatus}
      onOpenOrder={orderId => router.push(`/orders/${orderId}`)}
      onCreateOrder={canManage ? () => router.push('/order-editor') : undefined}
    />
  )
}
