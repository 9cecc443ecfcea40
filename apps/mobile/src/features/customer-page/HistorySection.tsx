import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement, ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'

const INITIAL_ROW_COUNT = 3
const ADDED_ROW_COUNT = 10

interface HistorySectionProps<Item> {
  title: string
  emptyText: string
  query: QueryState<unknown> & Partial<Pick<PagedQueryState<Item>, 'hasNextPage' | 'fetchNextPage'>>
  /** The rows that `query` has loaded, newest first. */
  items: Item[]
  renderItem: (item: Item) => ReactElement
}

export function HistorySection<Item>({ title, emptyText, query, items, renderItem }: HistorySectionProps<Item>): ReactNode {
  const { t } = useTranslation('crm')
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)

  function showMoreRows(): void {
    setRowCount(rowCount + ADDED_ROW_COUNT)
    if (query.hasNextPage && rowCount + ADDED_ROW_COUNT > items.length) {
      void query.fetchNextPage?.()
    }
  }

  return (
    <Section title={title} isPadded={items.length === 0}>
      <QueryContent query={query}>
        {() => items.length === 0 ? <Text color="textSecondary">{emptyText}</Text> : items.slice(0, rowCount).map(renderItem)}
      </QueryContent>
      {(items.length > rowCount || query.hasNextPage) && <ListRow title={t('showMore')} accessory={<Icon icon={ChevronDown} size={16} color="textSecondary" />} onPress={showMoreRows} />}
    </Section>
  )
}
