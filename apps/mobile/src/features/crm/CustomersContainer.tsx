import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { useCustomersQuery } from '@/features/customers/customer-queries'
import { useCustomerTags } from '@/features/customers/tag-queries'
import { useDebouncedValue } from '@/lib/use-debounced-value'
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus'

import { CustomersView } from './CustomersView'

export function CustomersContainer(): ReactNode {
  const [search, setSearch] = useState('')
  const [selectedTag, setSelectedTag] = useState<string>()
  const customersQuery = useCustomersQuery({ search: useDebouncedValue(search.trim() || undefined), tag: selectedTag })
  const tagCounts = useCustomerTags()
  useRefetchOnFocus(customersQuery)

  return (
    <CustomersView
      customersQuery={customersQuery}
      search={search}
      tags={tagCounts.map(({ tag }) => tag)}
      selectedTag={selectedTag}
      onChangeSearch={setSearch}
      onSelectTag={setSelectedTag}
      onOpenCustomer={customerId => router.push(`/customers/${customerId}`)}
      onImport={() => router.navigate('/customer-import')}
    />
  )
}
