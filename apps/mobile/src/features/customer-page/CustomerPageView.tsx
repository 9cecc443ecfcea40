import type { Customer } from '@recado/contracts/customers'
import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { useLastContact } from '@/features/crm/use-last-contact'
import { CustomerDetails } from '@/features/customers/CustomerDetails'
import { useIsOffline } from '@/lib/connectivity'
import { getCustomerName } from '@/lib/customer-name'

interface CustomerPageViewProps {
  customerQuery: QueryState<Customer>
  isMerging: boolean
  isErasing: boolean
  onEdit: () => void
  onMerge: () => void
  onErase: () => void
}

function CustomerSummary({ customer }: { customer: Customer }): ReactNode {
  return (
    <Section>
      <ListRow title={getCustomerName(customer)} description={useLastContact(customer)} leading={<Avatar name={customer.displayName} />} />
      <CustomerDetails customer={customer} />
    </Section>
  )
}

/** `children` is the customer's history. */
export function CustomerPageView({ customerQuery, isMerging, isErasing, onEdit, onMerge, onErase, children }: PropsWithChildren<CustomerPageViewProps>): ReactNode {
  const { t } = useTranslation(['crm', 'customers'])
  const isOffline = useIsOffline()
  const editButton = customerQuery.data && <IconButton icon={Pencil} label={t('customers:editCustomer')} onPress={onEdit} />
  return (
    <Screen header={<StackHeader title={t('customers:customer')} actions={editButton} />} isGrouped>
      <QueryContent query={customerQuery}>
        {customer => (
          <ScrollContent>
            <CustomerSummary customer={customer} />
            {children}
            <Button label={t('merge.action')} icon={Merge} variant="secondary" isLoading={isMerging} isDisabled={isOffline || isErasing} onPress={onMerge} />
            <Button label={t('erase.action')} icon={Trash} variant="danger" isLoading={isErasing} isDisabled={isOffline || isMerging} onPress={onErase} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
