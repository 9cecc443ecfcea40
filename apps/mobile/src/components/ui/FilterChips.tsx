import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip, ChipRow } from './Chip'
import type { Option } from './OptionSheet'

interface FilterChipsProps<Value> {
  options: Option<Value>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** One chip per option, after an "All" chip whose value is undefined. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>): ReactNode {
  const { t } = useTranslation()
  return (
    <ChipRow>
      {[{ value: undefined, label: t('all') }, ...options].map(option => (
        <Chip key={option.label} label={option.label} isSelected={option.value === value} onPress={() => onChange(option.value)} />
      ))}
    </ChipRow>
  )
}
