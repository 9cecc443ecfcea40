import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { useAccount } from '@/lib/account-context'
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus'

import { useUsageQuery } from './dashboard-queries'
import { DashboardView } from './DashboardView'

export function DashboardContainer(): ReactNode {
  const { business } = useAccount()
  const usageQuery = useUsageQuery()
  useRefetchOnFocus(usageQuery)
  return <DashboardView usageQuery={usageQuery} plan={business.plan} onOpenPlan={() => router.navigate('/plan')} onOpenTransactions={() => router.navigate('/settings/transactions')} />
}
