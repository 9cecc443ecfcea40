import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import type { Item } from '@recado/contracts/catalog'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/common/PagedList'
import { ListRow } from '@/components/ui/ListRow'
import { SearchField } from '@/components/ui/SearchField'
import { Sheet } from '@/components/ui/Sheet'
import { useMoneyFormatter } from '@/lib/money'
import { useDebouncedValue } from '@/lib/use-debounced-value'

import { AvailabilityBadge } from './AvailabilityBadge'
import { useItemsQuery } from './catalog-queries'
import { CatalogEmptyState } from './CatalogEmptyState'
import { ItemCover } from './ItemCover'
import { useItemFacts } from './use-item-facts'

interface ItemPickerProps {
  title: string
  isOpen: boolean
  /** An item that fails this test is listed but cannot be picked. */
  isSelectable: (item: Item) => boolean
  onSelect: (item: Item) => void
  onClose: () => void
}

function ItemOptions({ isSelectable, onSelect }: Pick<ItemPickerProps, 'isSelectable' | 'onSelect'>): ReactNode {
  const { t } = useTranslation('catalog')
  const [search, setSearch] = useState('')
  const itemsQuery = useItemsQuery({ search: useDebouncedValue(search.trim()), active: true })
  const renderScrollComponent = useBottomSheetScrollableCreator()
  const formatAmount = useMoneyFormatter()
  const getFacts = useItemFacts()
  return (
    <>
      <SearchField placeholder={t('search')} value={search} onChange={setSearch} />
      <PagedList
        query={itemsQuery}
        renderScrollComponent={renderScrollComponent}
        onRefresh={undefined}
        emptyState={<CatalogEmptyState search={search} />}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            description={`${formatAmount(item.price, item.currency)} · ${getFacts(item)}`}
            leading={<ItemCover item={item} size={44} />}
            accessory={<AvailabilityBadge item={item} />}
            onPress={isSelectable(item) ? () => onSelect(item) : undefined}
          />
        )}
      />
    </>
  )
}

/** Picks one active item, and closes. */
export function ItemPicker({ isSelectable, onSelect, ...sheetProps }: ItemPickerProps): ReactNode {
  function selectItem(item: Item): void {
    sheetProps.onClose()
    onSelect(item)
  }
  return <Sheet {...sheetProps} isFullHeight><ItemOptions isSelectable={isSelectable} onSelect={selectItem} /></Sheet>
}
