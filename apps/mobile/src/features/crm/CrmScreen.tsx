import type { PeriodDays } from '@recado/contracts/crm'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/ScreenHeader'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { CampaignsContainer } from '@/features/campaigns/CampaignsContainer'

import { CustomerListActions } from './CustomerListActions'
import { CustomersContainer } from './CustomersContainer'
import { OverviewContainer } from './OverviewContainer'
import { PeriodChip } from './PeriodChip'

const SECTION_NAMES = ['overview', 'customers', 'campaigns'] as const

export function CrmScreen({ sectionName }: { sectionName?: string }): ReactNode {
  const { t } = useTranslation(['crm', 'common'])
  const [periodDays, setPeriodDays] = useState<PeriodDays>(7)
  const sections = {
    overview: { content: <OverviewContainer periodDays={periodDays} />, actions: <PeriodChip periodDays={periodDays} onChange={setPeriodDays} /> },
    customers: { content: <CustomersContainer />, actions: <CustomerListActions /> },
    campaigns: { content: <CampaignsContainer />, actions: null },
  }
  const selectedName = SECTION_NAMES.find(name => name === sectionName) ?? 'overview'
  const { content, actions } = sections[selectedName]

  return (
    <Screen header={<TabHeader title={t('common:tabs.crm')} actions={actions} />} isGrouped={selectedName === 'overview'}>
      <SegmentedControl options={SECTION_NAMES.map(name => ({ value: name, label: t(`sections.${name}`) }))} value={selectedName} isInset onChange={section => router.setParams({ section })} />
      {content}
    </Screen>
  )
}
