import type { PeriodDays } from '@recado/contracts/crm'
import { PERIOD_DAY_COUNTS } from '@recado/contracts/crm'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/Chip'
import { OptionSheet } from '@/components/ui/OptionSheet'

export function PeriodChip({ periodDays, onChange }: { periodDays: PeriodDays, onChange: (periodDays: PeriodDays) => void }): ReactNode {
  const { t } = useTranslation('crm')
  const [isOpen, setIsOpen] = useState(false)
  const options = PERIOD_DAY_COUNTS.map(value => ({ value, label: t('periodLength', { periodDays: value }) }))
  return (
    <>
      <Chip label={t('periodLength', { periodDays })} hasMenu isGrouped onPress={() => setIsOpen(true)} />
      <OptionSheet title={t('period')} options={options} selectedValue={periodDays} isOpen={isOpen} onSelect={onChange} onClose={() => setIsOpen(false)} />
    </>
  )
}
