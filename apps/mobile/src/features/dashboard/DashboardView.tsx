import type { Usage } from '@recado/contracts/billing'
import { MEGABYTE } from '@recado/contracts/media'
import type { Plan } from '@recado/contracts/plans'
import Gem from 'lucide-react-native/icons/gem'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ChannelIcon } from '@/components/common/ChannelIcon'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { useDateFormatter } from '@/lib/dates'

import { UsageMeter } from './UsageMeter'

interface DashboardViewProps {
  usageQuery: QueryState<Usage>
  plan: Plan
  onOpenPlan: () => void
  onOpenTransactions: () => void
}

export function DashboardView({ usageQuery, plan, onOpenPlan, onOpenTransactions }: DashboardViewProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'plan'])
  const { formatDate } = useDateFormatter()
  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      <QueryContent query={usageQuery}>
        {({ aiReplies, channels, knowledgeBytes, billableMessageCount, periodStartsAt, periodEndsAt }) => (
          <ScrollContent>
            <Section title={t('usage')} footer={t('usageReset', { date: formatDate(periodEndsAt, 'dayMonth') })} isPadded>
              <UsageMeter label={t('aiReplies')} valueText={t('usedOfLimit', aiReplies)} quota={aiReplies} color={aiReplies.used < aiReplies.limit ? 'assistant' : 'danger'} />
              <UsageMeter label={t('channels')} valueText={t('usedOfLimit', channels)} quota={channels} />
              <UsageMeter
                label={t('knowledge')}
                valueText={t('usedOfLimitMegabytes', { used: Math.ceil(knowledgeBytes.used / MEGABYTE * 10) / 10, limit: knowledgeBytes.limit / MEGABYTE })}
                quota={knowledgeBytes}
              />
            </Section>
            <Section footer={t('billableHint', { date: formatDate(periodStartsAt, 'dayMonth') })}>
              <ListRow title={t('billableMessages')} value={String(billableMessageCount)} leading={<ChannelIcon kind="whatsapp" size={20} />} />
            </Section>
            <Section>
              <ListRow title={t('plan:title')} value={t(`plan:names.${plan}`)} icon={Gem} onPress={onOpenPlan} />
              <ListRow title={t('transactions')} icon={ReceiptText} onPress={onOpenTransactions} />
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
