import type { ItemUpdate } from '@recado/contracts/catalog'
import { itemImageSchema, itemSchema, MAX_ITEM_IMAGE_BYTES } from '@recado/contracts/catalog'
import { z } from 'zod'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'
import { pickPhoto } from '@/lib/file-pickers'
import { queryClient } from '@/lib/query-client'
import type { UploadFile } from '@/lib/use-upload-file'

import { getItemKey, ITEM_LIST_KEY } from './catalog-queries'

export const ITEM_IMAGE_MUTATION_KEY = ['item-image']

/** Without `itemId`, creates the item. */
export async function saveItem(itemId: string | undefined, body: ItemUpdate): Promise<void> {
  const item = await requestApi(itemId ? `/api/items/${itemId}` : '/api/items', { method: itemId ? 'PATCH' : 'POST', body, schema: itemSchema })
  queryClient.setQueryData(getItemKey(item.id), item)
  await invalidateCache({ queryKey: ITEM_LIST_KEY })
}

export async function deleteItem(itemId: string): Promise<void> {
  await requestApi(`/api/items/${itemId}`, { method: 'DELETE', schema: z.unknown() })
  await invalidateCache({ queryKey: ITEM_LIST_KEY })
}

/** Returns the image key, or null when the member picks no photo. */
export async function pickItemImage(uploadFile: UploadFile): Promise<string | null> {
  const file = await pickPhoto()
  if (!file) {
    return null
  }
  const { imageKey } = await uploadFile('/api/item-images', { file, schema: itemImageSchema, maxBytes: MAX_ITEM_IMAGE_BYTES })
  return imageKey
}
