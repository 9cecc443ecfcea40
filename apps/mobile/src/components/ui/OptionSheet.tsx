import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import { normalizeText } from '@recado/contracts/text'
import { FlashList } from '@shopify/flash-list'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement, ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Placeholder } from './Placeholder'
import { SearchField } from './SearchField'
import type { SheetProps } from './Sheet'
import { Sheet } from './Sheet'

const MAX_UNSEARCHABLE_OPTION_COUNT = 10

export interface Option<Value> {
  value: Value
  label: string
  description?: string
  icon?: LucideIcon
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'isFullHeight'> {
  options: Option<Value>[]
  selectedValue?: Value
  onSelect: (value: Value) => void
}

interface SearchableOptionsProps<Value> {
  options: Option<Value>[]
  renderOption: (option: Option<Value>) => ReactElement
}

function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>): ReactNode {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const renderScrollComponent = useBottomSheetScrollableCreator()
  const searchTerm = normalizeText(search.trim())
  return (
    <>
      <SearchField placeholder={t('search')} value={search} onChange={setSearch} />
      <FlashList
        data={options.filter(({ label, description = '' }) => normalizeText(`${label} ${description}`).includes(searchTerm))}
        renderItem={({ item }) => renderOption(item)}
        renderScrollComponent={renderScrollComponent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Placeholder icon={SearchX} title={t('noResults')} />}
      />
    </>
  )
}

/** Picks one option or action, and closes. A long list gets a search field. */
export function OptionSheet<Value>({ options, selectedValue, onSelect, ...sheetProps }: OptionSheetProps<Value>): ReactNode {
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT

  function renderOption({ value, label, description, icon }: Option<Value>): ReactElement {
    const isSelected = value === selectedValue
    return (
      <ListRow
        key={String(value)}
        title={label}
        description={description}
        icon={icon}
        isSelected={isSelected}
        accessory={isSelected && <Icon icon={Check} />}
        onPress={() => {
          sheetProps.onClose()
          onSelect(value)
        }}
      />
    )
  }

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable}>
      {isSearchable ? <SearchableOptions options={options} renderOption={renderOption} /> : options.map(renderOption)}
    </Sheet>
  )
}
