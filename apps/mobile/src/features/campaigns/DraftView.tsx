import type { Campaign } from '@recado/contracts/campaigns'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'

import { CampaignFactList } from './CampaignFactList'
import { CampaignMessage } from './CampaignMessage'

interface DraftViewProps {
  draft: Campaign
  areActionsDisabled: boolean
  onEdit: () => void
  onDelete: () => void
}

export function DraftView({ draft, areActionsDisabled, onEdit, onDelete }: DraftViewProps): ReactNode {
  const { t } = useTranslation('campaigns')
  return (
    <Screen header={<StackHeader title={draft.name} />}>
      <ScrollContent>
        <CampaignFactList campaign={draft} />
        <CampaignMessage campaign={draft} />
        <Button label={t('draft.edit')} isDisabled={areActionsDisabled} onPress={onEdit} />
        <Button label={t('draft.delete')} variant="danger" isDisabled={areActionsDisabled} onPress={onDelete} />
      </ScrollContent>
    </Screen>
  )
}
