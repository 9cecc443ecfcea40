import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import type { PaymentFilter } from './payment-cache'
import { usePaymentLinksQuery } from './payment-queries'
import { PaymentsView } from './PaymentsView'

export function PaymentsContainer(): ReactNode {
  const [filter, setFilter] = useState<PaymentFilter>()
  const linksQuery = usePaymentLinksQuery(filter)
  return (
    <PaymentsView
      linksQuery={linksQuery}
      filter={filter}
      onChangeFilter={setFilter}
      onOpenLink={linkId => router.push(`/payments/${linkId}`)}
      onCreateLink={() => router.push('/payment-link-editor')}
    />
  )
}
