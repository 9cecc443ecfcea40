import type { Customer } from '@recado/contracts/customers'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { FilterChips } from '@/components/ui/FilterChips'
import { Placeholder } from '@/components/ui/Placeholder'
import { SearchField } from '@/components/ui/SearchField'
import { useTagFormatter } from '@/features/customers/use-tag-formatter'

import { CustomerRow } from './CustomerRow'

interface CustomersViewProps {
  customersQuery: PagedQueryState<Customer>
  search: string
  tags: string[]
  selectedTag: string | undefined
  onChangeSearch: (search: string) => void
  onSelectTag: (tag: string | undefined) => void
  onOpenCustomer: (customerId: string) => void
  onImport: () => void
}

export function CustomersView({ customersQuery, search, tags, selectedTag, onChangeSearch, onSelectTag, onOpenCustomer, onImport }: CustomersViewProps): ReactNode {
  const { t } = useTranslation(['crm', 'customers', 'common'])
  const formatTag = useTagFormatter()

  function clearFilters(): void {
    onChangeSearch('')
    onSelectTag(undefined)
  }

  const emptyState = search || selectedTag
    ? <Placeholder icon={Users} title={t('common:noResults')} action={{ label: t('showAll'), variant: 'secondary', onPress: clearFilters }} />
    : <Placeholder icon={Users} title={t('customers:noCustomers')} description={t('emptyDescription')} action={{ label: t('import'), onPress: onImport }} />

  return (
    <>
      <SearchField placeholder={t('common:searchNameOrPhone')} value={search} onChange={onChangeSearch} />
      {tags.length > 0 && <FilterChips options={tags.map(tag => ({ value: tag, label: formatTag(tag) }))} value={selectedTag} onChange={onSelectTag} />}
      <PagedList query={customersQuery} renderItem={({ item }) => <CustomerRow customer={item} onPress={onOpenCustomer} />} emptyState={emptyState} />
    </>
  )
}
