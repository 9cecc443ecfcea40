import type { Item, ItemInput, ItemKind, ItemUpdate } from '@recado/contracts/catalog'
import { items } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow, requireRow } from '../../infrastructure/queries.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { assertItemImages } from './item-images.ts'
import { buildItemIdCondition, getItem, serializeItem } from './items.ts'

/** Only a service keeps its booking fields. */
function buildKindColumns(kind: ItemKind): ItemUpdate {
  return kind === 'product' ? { kind, durationMin: null, isOnline: false, isPrepaid: false, location: null, videoLink: null } : { kind }
}

export async function createItem(context: ServerContext, businessId: string, input: ItemInput): Promise<Item> {
  await assertItemImages(context, businessId, input.imageKeys ?? [])
  const business = await getBusiness(context, businessId)
  const rows = await context.database
    .insert(items)
    .values({
      ...input,
      ...buildKindColumns(input.kind ?? 'product'),
      businessId,
      currency: input.currency ?? business.currency,
      createdAt: context.clock.now(),
    })
    .returning()
  invalidateResource(context, getBusinessRoom(businessId), 'items')
  return serializeItem(getOnlyRow(rows))
}

export async function updateItem(context: ServerContext, businessId: string, itemId: string, update: ItemUpdate): Promise<Item> {
  const item = await getItem(context, businessId, itemId)
  await assertItemImages(context, businessId, update.imageKeys ?? [])
  const rows = await context.database
    .update(items)
    .set({ ...update, ...buildKindColumns(update.kind ?? item.kind) })
    .where(buildItemIdCondition(businessId, itemId))
    .returning()
  invalidateResource(context, getBusinessRoom(businessId), 'items')
  return serializeItem(requireRow(rows, 'Item', itemId))
}

export async function deleteItem(context: ServerContext, businessId: string, itemId: string): Promise<void> {
  const rows = await context.database.delete(items).where(buildItemIdCondition(businessId, itemId)).returning({ id: items.id })
  requireRow(rows, 'Item', itemId)
  invalidateResource(context, getBusinessRoom(businessId), 'items')
}
