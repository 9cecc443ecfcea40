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
import { CustomerSection } from '@/features/sales/CustomerSection'
import { SaleHeading } from '@/features/sales/SaleHeading'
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
  const { t } = useTranslation('orders')
  const formatAmount = useMoneyFormatter()
  const { formatDate } = useDateFormatter()
  const getStatus = useOrderStatus()
  const title = orderQuery.data ? t('numbered', { number: orderQuery.data.number }) : t('order')
  return (
    <Screen header={<StackHeader title={title} />} isGrouped>
      <QueryContent query={orderQuery}>
        {order => (
          <ScrollContent>
            <SaleHeading amount={formatAmount(order.total)} description={formatDate(order.createdAt, 'dateTime')} status={getStatus(order.status)} />
            <CustomerSection customer={order.customer} />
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
