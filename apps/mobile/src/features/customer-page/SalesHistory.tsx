import { summarizeOrderLines } from '@recado/contracts/orders'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AmountStatus } from '@/components/common/AmountStatus'
import { ListRow } from '@/components/ui/ListRow'
import { useOrdersQuery } from '@/features/orders/order-queries'
import { useOrderStatus } from '@/features/orders/use-order-status'
import { useLinkStatus } from '@/features/payments/use-link-status'
import { useDateFormatter } from '@/lib/dates'
import { useMoneyFormatter } from '@/lib/money'
import { listPagedItems } from '@/lib/paged-data'
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus'

import { useCustomerLinksQuery } from './history-queries'
import { HistorySection } from './HistorySection'

/** The orders and payment links of a customer. */
export function SalesHistory({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('crm')
  const { formatDate } = useDateFormatter()
  const formatAmount = useMoneyFormatter()
  const getOrderStatus = useOrderStatus()
  const getLinkStatus = useLinkStatus()
  const ordersQuery = useOrdersQuery({ customerId })
  const linksQuery = useCustomerLinksQuery(customerId)
  useRefetchOnFocus(linksQuery)
  return (
    <>
      <HistorySection
        title={t('history.orders')}
        emptyText={t('history.noOrders')}
        query={ordersQuery}
        items={listPagedItems(ordersQuery.data)}
        renderItem={order => (
          <ListRow
            key={order.id}
            title={summarizeOrderLines(order.lines)}
            description={`#${order.number} · ${formatDate(order.createdAt, 'date')}`}
            accessory={<AmountStatus amount={formatAmount(order.total)} status={getOrderStatus(order.status)} />}
            onPress={() => router.push(`/orders/${order.id}`)}
          />
        )}
      />
      <HistorySection
        title={t('history.payments')}
        emptyText={t('history.noPayments')}
        query={linksQuery}
        items={listPagedItems(linksQuery.data)}
        renderItem={link => (
          <ListRow
            key={link.id}
            title={link.description}
            description={formatDate(link.createdAt, 'date')}
            accessory={<AmountStatus amount={formatAmount(link.amount)} status={getLinkStatus(link)} />}
            onPress={() => router.push(`/payments/${link.id}`)}
          />
        )}
      />
    </>
  )
}
