import { summarizeOrderLines } from '@recado/contracts/orders'
import { router } from 'expo-router'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RecordCard } from '@/components/common/RecordCard'
import { useMoneyFormatter } from '@/lib/money'

import { useOrderQuery } from './order-queries'
import { useOrderStatus } from './use-order-status'

export function OrderCard({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('orders')
  const formatAmount = useMoneyFormatter()
  const getStatus = useOrderStatus()
  const orderQuery = useOrderQuery(orderId)
  return (
    <RecordCard
      icon={ShoppingBag}
      fallbackTitle={t('order')}
      query={orderQuery}
      summarizeRecord={order => ({
        title: t('numbered', { number: order.number }),
        description: summarizeOrderLines(order.lines),
        amount: formatAmount(order.total, order.currency),
        status: getStatus(order.status),
      })}
      onPress={() => router.push(`/orders/${orderId}`)}
    />
  )
}
