import type { MessageCard } from '@recado/contracts/message-content'
import type { ReactNode } from 'react'

import { OrderCard } from '@/features/orders/OrderCard'
import { PaymentLinkCard } from '@/features/payments/PaymentLinkCard'

/** The payment links and orders among a message's cards. */
export function SalesCards({ cards }: { cards: MessageCard[] }): ReactNode {
  return (
    <>
      {cards.filter(card => card.kind === 'order').map(({ id }) => <OrderCard key={id} orderId={id} />)}
      {cards.filter(card => card.kind === 'paymentLink').map(({ id }) => <PaymentLinkCard key={id} linkId={id} />)}
    </>
  )
}
