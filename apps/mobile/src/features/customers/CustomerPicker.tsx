import type { Customer } from '@recado/contracts/customers'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/ui/Sheet'

import { CustomerSearchList } from './CustomerSearchList'
import { InlineCustomerForm } from './InlineCustomerForm'

interface CustomerPickerProps {
  isOpen: boolean
  onSelect: (customer: Customer) => void
  onClose: () => void
}

/** Picks a customer, who can be created or corrected without leaving the sheet. */
export function CustomerPicker({ isOpen, onSelect, onClose }: CustomerPickerProps): ReactNode {
  const { t } = useTranslation('customers')
  const [editedCustomer, setEditedCustomer] = useState<Partial<Customer>>()

  function closePicker(): void {
    setEditedCustomer(undefined)
    onClose()
  }

  function selectCustomer(customer: Customer): void {
    closePicker()
    onSelect(customer)
  }

  return (
    <Sheet title={t('customer')} isOpen={isOpen} isFullHeight hasOwnGestures={editedCustomer !== undefined} onClose={closePicker}>
      {editedCustomer
        ? <InlineCustomerForm customer={editedCustomer} onSaved={selectCustomer} onCancel={() => setEditedCustomer(undefined)} />
        : <CustomerSearchList onSelect={selectCustomer} onEdit={setEditedCustomer} />}
    </Sheet>
  )
}
