import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import type { Customer } from '@recado/contracts/customers'
import Pencil from 'lucide-react-native/icons/pencil'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { PagedList } from '@/components/common/PagedList'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { Placeholder } from '@/components/ui/Placeholder'
import { SearchField } from '@/components/ui/SearchField'
import { getCustomerName } from '@/lib/customer-name'
import { formatPhone } from '@/lib/phone'
import { useDebouncedValue } from '@/lib/use-debounced-value'
import { SPACING } from '@/theme/tokens'

import { useCustomersQuery } from './customer-queries'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  customer: { flex: 1 },
})

interface CustomerSearchListProps {
  onSelect: (customer: Customer) => void
  /** Receives an existing customer, or the searched name or phone of a new one. */
  onEdit: (customer: Partial<Customer>) => void
}

export function CustomerSearchList({ onSelect, onEdit }: CustomerSearchListProps): ReactNode {
  const { t } = useTranslation(['customers', 'common'])
  const [search, setSearch] = useState('')
  const customersQuery = useCustomersQuery({ search: useDebouncedValue(search.trim() || undefined) })
  const renderScrollComponent = useBottomSheetScrollableCreator()
  return (
    <>
      <SearchField placeholder={t('common:searchNameOrPhone')} value={search} onChange={setSearch} />
      <ListRow title={t('newCustomer')} icon={UserPlus} onPress={() => onEdit(/\d/.test(search) ? { phone: search } : { displayName: search })} />
      <PagedList
        query={customersQuery}
        renderScrollComponent={renderScrollComponent}
        onRefresh={undefined}
        emptyState={<Placeholder icon={Users} title={search ? t('common:noResults') : t('noCustomers')} />}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <View style={styles.customer}>
              <ListRow title={getCustomerName(item)} description={formatPhone(item.phone)} leading={<Avatar name={item.displayName} />} accessory={false} onPress={() => onSelect(item)} />
            </View>
            <IconButton icon={Pencil} label={t('editCustomer')} onPress={() => onEdit(item)} />
          </View>
        )}
      />
    </>
  )
}
