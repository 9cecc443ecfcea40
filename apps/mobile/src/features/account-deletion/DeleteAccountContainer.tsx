import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccount } from '@/lib/account-context'
import { showSuccess } from '@/lib/feedback'
import { useShareExport } from '@/lib/use-share-export'

import { DeleteAccountView } from './DeleteAccountView'
import { deleteAccount } from './deletion-mutations'

export function DeleteAccountContainer(): ReactNode {
  const { t } = useTranslation('accountDeletion')
  const { business } = useAccount()
  const customerExport = useShareExport('customers')
  const transactionExport = useShareExport('transactions')
  const deleteMutation = useMutation({ mutationFn: deleteAccount, onSuccess: () => showSuccess(t('done')) })
  return (
    <DeleteAccountView
      businessName={business.name}
      isDeleting={deleteMutation.isPending}
      onExportCustomers={customerExport.mutate}
      onExportTransactions={transactionExport.mutate}
      onDelete={deleteMutation.mutate}
    />
  )
}
