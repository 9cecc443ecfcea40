import type { Campaign } from '@recado/contracts/campaigns'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { Placeholder } from '@/components/ui/Placeholder'

import { CampaignRow } from './CampaignRow'

interface CampaignsViewProps {
  campaignsQuery: PagedQueryState<Campaign>
  isOffline: boolean
  onOpenCampaign: (campaignId: string) => void
  onCreate: () => void
  onOpenTemplates: () => void
}

export function CampaignsView({ campaignsQuery, isOffline, onOpenCampaign, onCreate, onOpenTemplates }: CampaignsViewProps): ReactNode {
  const { t } = useTranslation(['campaigns', 'templates'])
  const createAction = { label: t('newCampaign'), isDisabled: isOffline, onPress: onCreate }
  return (
    <>
      <ChipRow>
        <Chip {...createAction} icon={Plus} />
        <Chip label={t('templates:title')} icon={LayoutTemplate} onPress={onOpenTemplates} />
      </ChipRow>
      <PagedList
        query={campaignsQuery}
        renderItem={({ item }) => <CampaignRow campaign={item} onPress={onOpenCampaign} />}
        emptyState={<Placeholder icon={Megaphone} title={t('emptyTitle')} description={t('emptyDescription')} action={createAction} />}
      />
    </>
  )
}
