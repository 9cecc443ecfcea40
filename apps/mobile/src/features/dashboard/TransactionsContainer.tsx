import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { useShareExport } from '@/lib/use-share-export'

import { useTransactionsQuery } from './dashboard-queries'
import { TransactionsView } from './TransactionsView'

export function TransactionsContainer(): ReactNode {
  const transactionsQuery = useTransactionsQuery()
  const exportMutation = useShareExport('transactions')
  return (
    <TransactionsView
      transactionsQuery={transactionsQuery}
      isExporting={exportMutation.isPending}
      onExport={exportMutation.mutate}
      onOpenLink={linkId => router.push(`/payments/${linkId}`)}
      onCreateLink={() => router.navigate('/payment-link-editor')}
    />
  )
}
