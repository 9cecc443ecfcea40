import type { PlanStatus } from '@recado/contracts/billing'
import { PLAN_WARNING_DAYS } from '@recado/contracts/billing'
import { PLAN_LIMITS } from '@recado/contracts/plans'
import { addDays } from 'date-fns/addDays'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ChannelIcon } from '@/components/common/ChannelIcon'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Banner } from '@/components/ui/Banner'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { useDateFormatter } from '@/lib/dates'
import { useMoneyFormatter } from '@/lib/money'
import { useNow } from '@/lib/use-now'

import { PlanCard } from './PlanCard'
import type { ProOfferProps } from './ProOffer'
import { ProOffer } from './ProOffer'

interface PlanViewProps extends Omit<ProOfferProps, 'status'> {
  planQuery: QueryState<PlanStatus>
  onKeepChannel: (channelId: string) => void
}

function ExpiryNotice({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation('plan')
  const { formatDate } = useDateFormatter()
  const isImminent = new Date(expiresAt) <= addDays(useNow(), PLAN_WARNING_DAYS)
  return <Banner tone={isImminent ? 'warning' : 'neutral'} message={t('expiry', { date: formatDate(expiresAt, 'date') })} />
}

export function PlanView({ planQuery, onKeepChannel, ...offerProps }: PlanViewProps): ReactNode {
  const { t } = useTranslation(['plan', 'common'])
  const { formatDate } = useDateFormatter()
  const formatAmount = useMoneyFormatter()
  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      <QueryContent query={planQuery}>
        {status => (
          <ScrollContent>
            <PlanCard plan="pro" isCurrent={status.plan === 'pro'}>
              {status.expiresAt && <ExpiryNotice expiresAt={status.expiresAt} />}
              <ProOffer status={status} {...offerProps} />
            </PlanCard>
            <PlanCard plan="free" isCurrent={status.plan === 'free'} />
            {status.activeChannels.length > PLAN_LIMITS.free.channelCount && (
              <Section title={t('keptChannel')} footer={t('keptChannelHint')}>
                {status.activeChannels.map(({ id, kind, displayName }) => (
                  <ListRow
                    key={id}
                    title={t(`common:channelKinds.${kind}`)}
                    description={displayName}
                    leading={<ChannelIcon kind={kind} size={28} />}
                    isSelected={id === status.keptChannelId}
                    accessory={id === status.keptChannelId && <Icon icon={Check} />}
                    onPress={() => onKeepChannel(id)}
                  />
                ))}
              </Section>
            )}
            {status.purchases.length > 0 && (
              <Section title={t('purchases')}>
                {status.purchases.map(({ id, createdAt, amount, currency }) => <ListRow key={id} title={formatDate(createdAt, 'date')} value={formatAmount(amount, currency)} />)}
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
