import type { Customer } from '@recado/contracts/customers'
import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { usePermission } from '@/lib/account-context'
import { getCustomerName } from '@/lib/customer-name'
import { SPACING } from '@/theme/tokens'

import { CustomerDetails } from './CustomerDetails'

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm } })

interface CustomerPanelProps {
  customer: Customer
  isOpen: boolean
  onClose: () => void
}

export function CustomerPanel({ customer, isOpen, onClose }: CustomerPanelProps): ReactNode {
  const { t } = useTranslation(['customers', 'crm'])
  const canManageCrm = usePermission('crm.manage')

  function openEditor(): void {
    onClose()
    router.navigate({ pathname: '/customer-editor', params: { customerId: customer.id } })
  }

  function openCustomerPage(): void {
    onClose()
    router.navigate(`/customers/${customer.id}`)
  }

  return (
    <Sheet title={getCustomerName(customer)} isOpen={isOpen} onClose={onClose}>
      <CustomerDetails customer={customer} />
      <View style={styles.actions}>
        <Button label={t('editCustomer')} icon={Pencil} variant="secondary" onPress={openEditor} />
        {canManageCrm && <Button label={t('crm:openHistory')} variant="secondary" onPress={openCustomerPage} />}
      </View>
    </Sheet>
  )
}
