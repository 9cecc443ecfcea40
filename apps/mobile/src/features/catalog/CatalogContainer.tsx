import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { usePermission } from '@/lib/account-context'
import { useDebouncedValue } from '@/lib/use-debounced-value'

import { useItemsQuery } from './catalog-queries'
import { CatalogView } from './CatalogView'

export function CatalogContainer(): ReactNode {
  const [search, setSearch] = useState('')
  const itemsQuery = useItemsQuery({ search: useDebouncedValue(search.trim()) })
  const canManage = usePermission('catalog.manage')
  return (
    <CatalogView
      itemsQuery={itemsQuery}
      search={search}
      onChangeSearch={setSearch}
      onOpenItem={itemId => router.push(`/items/${itemId}`)}
      onCreateItem={canManage ? () => router.push('/item-editor') : undefined}
    />
  )
}
