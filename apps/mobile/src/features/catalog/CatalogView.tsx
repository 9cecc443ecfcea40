import type { Item } from '@recado/contracts/catalog'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { SearchField } from '@/components/ui/SearchField'
import { SPACING } from '@/theme/tokens'

import { CatalogEmptyState } from './CatalogEmptyState'
import { ItemTile } from './ItemTile'

const styles = StyleSheet.create({ grid: { paddingHorizontal: 10, paddingTop: SPACING.sm } })

interface CatalogViewProps {
  itemsQuery: PagedQueryState<Item>
  search: string
  onChangeSearch: (search: string) => void
  onOpenItem: (itemId: string) => void
  /** Absent for members who can only read the catalog. */
  onCreateItem?: () => void
}

export function CatalogView({ itemsQuery, search, onChangeSearch, onOpenItem, onCreateItem }: CatalogViewProps): ReactNode {
  const { t } = useTranslation('catalog')
  return (
    <>
      <SearchField placeholder={t('search')} value={search} onChange={onChangeSearch} />
      <PagedList
        query={itemsQuery}
        numColumns={2}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => <ItemTile item={item} onPress={onOpenItem} />}
        emptyState={<CatalogEmptyState search={search} onCreateItem={onCreateItem} />}
      />
    </>
  )
}
