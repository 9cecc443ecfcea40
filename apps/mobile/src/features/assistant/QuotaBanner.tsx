import { tz } from '@date-fns/tz'
import { getQuotaWarningCount, PLAN_LIMITS } from '@recado/contracts/plans'
import { parseISO } from 'date-fns/parseISO'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/Banner'
import { useAccount, usePermission } from '@/lib/account-context'
import { useDateFormatter } from '@/lib/dates'

/** Renders nothing until the business is near its limit of AI replies. */
export function QuotaBanner(): ReactNode {
  const { t } = useTranslation(['assistant', 'plan'])
  const canManagePlan = usePermission('plan.manage')
  const { formatDate } = useDateFormatter()
  const { plan, aiRepliesUsed, nextPeriodStart, timezone } = useAccount().business
  if (aiRepliesUsed < getQuotaWarningCount(plan)) {
    return null
  }
  const limit = PLAN_LIMITS[plan].aiReplyCount
  const date = formatDate(parseISO(nextPeriodStart, { in: tz(timezone) }), 'dayMonth')
  const action = canManagePlan ? { label: t('plan:open'), onPress: () => router.navigate('/plan') } : undefined
  if (aiRepliesUsed < limit) {
    return <Banner tone="warning" message={t('quota.warning', { usedCount: aiRepliesUsed, limit, date })} action={action} />
  }
  return <Banner tone="danger" message={t('quota.exhausted', { limit, date })} action={action} />
}
