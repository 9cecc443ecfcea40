import type { Customer } from '@recado/contracts/customers'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { useCustomerQuery } from '@/features/customers/customer-queries'
import { CustomerPicker } from '@/features/customers/CustomerPicker'
import { getCustomerName } from '@/lib/customer-name'
import { showSuccess, showTip } from '@/lib/feedback'

import { ContactHistory } from './ContactHistory'
import { CustomerPageView } from './CustomerPageView'
import { eraseCustomer, mergeCustomers } from './record-mutations'
import { SalesHistory } from './SalesHistory'

export function CustomerPageContainer({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('crm')
  const { requestConfirmation } = useDeviceServices()
  const customerQuery = useCustomerQuery(customerId)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const name = customerQuery.data && getCustomerName(customerQuery.data)

  const mergeMutation = useMutation({ mutationFn: (duplicateId: string) => mergeCustomers(customerId, duplicateId), onSuccess: () => showSuccess(t('merge.done')) })
  const eraseMutation = useMutation({
    mutationFn: () => eraseCustomer(customerId),
    onSuccess() {
      showSuccess(t('erase.done'))
      // The screens below can be the customer's own chat or order.
      router.dismissAll()
    },
  })

  async function confirmMerge(duplicate: Customer): Promise<void> {
    if (duplicate.id === customerId) {
      showTip(t('errors.same_customer'))
      return
    }
    const title = t('merge.title', { name, duplicateName: getCustomerName(duplicate) })
    if (await requestConfirmation({ title, message: t('merge.message', { name }), confirmLabel: t('merge.confirm'), isDestructive: true })) {
      mergeMutation.mutate(duplicate.id)
    }
  }

  async function confirmErasure(): Promise<void> {
    if (await requestConfirmation({ title: t('erase.title', { name }), message: t('erase.message'), confirmLabel: t('erase.confirm'), isDestructive: true })) {
      eraseMutation.mutate()
    }
  }

  return (
    <>
      <CustomerPageView
        customerQuery={customerQuery}
        isMerging={mergeMutation.isPending}
        isErasing={eraseMutation.isPending}
        onEdit={() => router.navigate({ pathname: '/customer-editor', params: { customerId } })}
        onMerge={() => setIsPickerOpen(true)}
        onErase={confirmErasure}
      >
        <ContactHistory customerId={customerId} />
        <SalesHistory customerId={customerId} />
      </CustomerPageView>
      <CustomerPicker isOpen={isPickerOpen} onSelect={confirmMerge} onClose={() => setIsPickerOpen(false)} />
    </>
  )
}
