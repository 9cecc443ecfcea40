import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from './Chip'
import type { Option } from './OptionSheet'
import { OptionSheet } from './OptionSheet'

interface SelectChipProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** A list filter. Its sheet adds an "All" option, whose value is undefined. */
export function SelectChip<Value>({ label, options, value, onChange }: SelectChipProps<Value>): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find(option => option.value === value)
  return (
    <>
      <Chip label={selectedOption?.label ?? label} isSelected={value !== undefined} hasMenu onPress={() => setIsOpen(true)} />
      <OptionSheet<Value | undefined>
        title={label}
        options={[{ value: undefined, label: t('all') }, ...options]}
        selectedValue={value}
        isOpen={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
