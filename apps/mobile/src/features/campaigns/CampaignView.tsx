import type { Campaign, CampaignRecipient, RecipientStatus } from '@recado/contracts/campaigns'
import { RECIPIENT_STATUSES } from '@recado/contracts/campaigns'
import Eye from 'lucide-react-native/icons/eye'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { FilterChips } from '@/components/ui/FilterChips'
import { IconButton } from '@/components/ui/IconButton'
import { Placeholder } from '@/components/ui/Placeholder'
import { Sheet } from '@/components/ui/Sheet'
import { SPACING } from '@/theme/tokens'

import { CampaignMessage } from './CampaignMessage'
import type { CampaignActions } from './CampaignSummary'
import { CampaignSummary } from './CampaignSummary'
import { RecipientRow } from './RecipientRow'

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.lg } })

interface CampaignViewProps extends CampaignActions {
  campaignQuery: QueryState<Campaign>
  recipientsQuery: PagedQueryState<CampaignRecipient>
  filter: RecipientStatus | undefined
  onChangeFilter: (filter: RecipientStatus | undefined) => void
  onOpenChat: (conversationId: string) => void
}

function MessageButton({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation('campaigns')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton icon={Eye} label={t('showMessage')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('message')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View style={styles.message}><CampaignMessage campaign={campaign} /></View>
      </Sheet>
    </>
  )
}

export function CampaignView({ campaignQuery, recipientsQuery, filter, onChangeFilter, onOpenChat, ...actions }: CampaignViewProps): ReactNode {
  const { t } = useTranslation('campaigns')

  function renderListHeader(campaign: Campaign): ReactNode {
    const statuses = RECIPIENT_STATUSES.filter(status => status === filter || campaign.counts[status] > 0)
    return (
      <>
        <CampaignSummary {...actions} campaign={campaign} />
        <FilterChips options={statuses.map(value => ({ value, label: t(`counts.${value}`) }))} value={filter} onChange={onChangeFilter} />
      </>
    )
  }

  return (
    <Screen header={<StackHeader title={campaignQuery.data?.name ?? t('campaign')} actions={campaignQuery.data && <MessageButton campaign={campaignQuery.data} />} />}>
      <QueryContent query={campaignQuery}>
        {campaign => (
          <PagedList
            query={recipientsQuery}
            ListHeaderComponent={<View>{renderListHeader(campaign)}</View>}
            renderItem={({ item }) => <RecipientRow recipient={item} onOpenChat={onOpenChat} />}
            emptyState={<Placeholder icon={Users} title={t('noRecipients')} />}
          />
        )}
      </QueryContent>
    </Screen>
  )
}
