import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { usePermission } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'

import { deleteItem } from './catalog-mutations'
import { useItemQuery } from './catalog-queries'
import { ItemView } from './ItemView'

export function ItemContainer({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation('catalog')
  const { requestConfirmation } = useDeviceServices()
  const itemQuery = useItemQuery(itemId)
  const canManage = usePermission('catalog.manage')
  const isOffline = useIsOffline()
  const deleteMutation = useMutation({ mutationFn: deleteItem, onSuccess: () => showSuccess(t('deleted')) })

  async function confirmDeletion(): Promise<void> {
    if (await requestConfirmation({ title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('delete'), isDestructive: true })) {
      deleteMutation.mutate(itemId, { onSuccess: () => router.back() })
    }
  }

  return (
    <ItemView
      itemQuery={itemQuery}
      canManage={canManage}
      areActionsDisabled={isOffline || deleteMutation.isPending}
      onEdit={() => router.push({ pathname: '/item-editor', params: { itemId } })}
      onDelete={confirmDeletion}
    />
  )
}
