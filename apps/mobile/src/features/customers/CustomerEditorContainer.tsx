import type { CustomerUpdate } from '@recado/contracts/customers'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { showSuccess } from '@/lib/feedback'

import { createCustomer, updateCustomer } from './customer-mutations'
import { useCustomerQuery } from './customer-queries'
import { CustomerEditorView } from './CustomerEditorView'

export function CustomerEditorContainer({ customerId = '' }: { customerId?: string }): ReactNode {
  const { t } = useTranslation('customers')
  const customerQuery = useCustomerQuery(customerId)
  const createMutation = useMutation({ mutationFn: createCustomer, onSuccess: () => showSuccess(t('saved')) })
  const updateMutation = useMutation({ mutationFn: (update: CustomerUpdate) => updateCustomer(customerId, update), onSuccess: () => showSuccess(t('saved')) })

  if (customerId && !customerQuery.data) {
    return <PendingEditor title={t('editCustomer')} query={customerQuery} />
  }
  return <CustomerEditorView customer={customerQuery.data} onCreate={createMutation.mutateAsync} onUpdate={updateMutation.mutateAsync} />
}
