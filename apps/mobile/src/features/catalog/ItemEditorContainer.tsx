import type { ItemUpdate } from '@recado/contracts/catalog'
import { useIsMutating, useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { showSuccess } from '@/lib/feedback'

import { ITEM_IMAGE_MUTATION_KEY, saveItem } from './catalog-mutations'
import { useItemQuery } from './catalog-queries'
import { ItemEditorView } from './ItemEditorView'

/** Without `itemId`, the editor creates an item. */
export function ItemEditorContainer({ itemId }: { itemId?: string }): ReactNode {
  const { t } = useTranslation('catalog')
  const itemQuery = useItemQuery(itemId)
  const isUploading = useIsMutating({ mutationKey: ITEM_IMAGE_MUTATION_KEY }) > 0
  const saveMutation = useMutation({ mutationFn: (update: ItemUpdate) => saveItem(itemId, update), onSuccess: () => showSuccess(t('saved')) })
  if (itemId && !itemQuery.data) {
    return <PendingEditor title={t('editItem')} query={itemQuery} />
  }
  return <ItemEditorView item={itemQuery.data} isUploading={isUploading} onSubmit={saveMutation.mutateAsync} />
}
