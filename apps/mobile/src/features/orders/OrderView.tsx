import { multiplyAmount } from '@recado/contracts/money'
import type { Order } from '@recado/contracts/orders'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { AttachedLinkRow } from '@/features/payments/AttachedLinkRow'
import { SaleHeading } from '@/features/sales/SaleHeading'
import { getCustomerName } from '@/lib/customer-name'
import { useDateFormatter } from '@/lib/dates'
import { useMoneyFormatter } from '@/lib/money'

import type { OrderActionProps } from './OrderActions'
import { OrderActions } from './OrderActions'
import { useOrderStatus } from './use-order-status'

interface OrderViewProps extends OrderActionProps {
  orderQuery: QueryState<Order>
  onOpenLink: (linkId: string) => void
}

export function OrderView({ orderQuery, onOpenLink, ...actionProps }: OrderViewProps): ReactNode {
  const { t } = useTranslation(['orders', 'customers', 'payments'])
  const formatAmount = useMoneyFormatter()
  const { formatDate } = useDateFormatter()
  const getStatus = useOrderStatus()
  const title = orderQuery.data ? t('numbered', { number: orderQuery.data.number }) : t('order')
  return (
    <Screen header={<StackHeader title={title} />} isGrouped>
      <QueryContent query={orderQuery}>
        {order => (
          <ScrollContent>
            <SaleHeading amount={formatAmount(order.total)} status={getStatus(order.status)} />
            <Section>
              <ListRow title={t('customers:customer')} value={getCustomerName(order.customer)} />
              <ListRow title={t('payments:createdAt')} value={formatDate(order.createdAt, 'dateTime')} />
            </Section>
            <Section title={t('items')}>
              {order.lines.map(line => (
                <ListRow
                  key={line.itemId}
                  title={line.name}
                  description={`${line.qty} × ${formatAmount(line.unitPrice)}`}
                  accessory={<Text font="mono">{formatAmount(multiplyAmount(line.unitPrice, line.qty))}</Text>}
                />
              ))}
            </Section>
            {order.paymentLinkId !== null && <Section><AttachedLinkRow linkId={order.paymentLinkId} onPress={onOpenLink} /></Section>}
            <OrderActions status={order.status} {...actionProps} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
