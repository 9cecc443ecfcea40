import { itemImages, items } from '@recado/db/schema'
import { subHours } from 'date-fns/subHours'
import { and, eq, inArray, lt, notExists, sql } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { resizeImage } from '../media/images.ts'
import { deleteMedia, storeMedia } from '../media/media.ts'

const MAX_IMAGE_EDGE = 1600

// An image is uploaded before the editor saves its item.
const UNUSED_IMAGE_RETENTION_HOURS = 24

/** Returns the image key. */
export async function storeItemImage(context: ServerContext, businessId: string, bytes: Uint8Array): Promise<string> {
  const media = await storeMedia(context, businessId, { bytes: await resizeImage(bytes, MAX_IMAGE_EDGE) })
  await context.database.insert(itemImages).values({ mediaId: media.id, businessId, createdAt: context.clock.now() })
  return media.id
}

export async function assertItemImages(context: ServerContext, businessId: string, imageKeys: string[]): Promise<void> {
  const imageCount = await context.database.$count(itemImages, and(eq(itemImages.businessId, businessId), inArray(itemImages.mediaId, imageKeys)))
  if (imageCount !== imageKeys.length) {
    throw new ApiError('not_found', `imageKeys ${imageKeys.join(', ')} include an unknown or repeated image`)
  }
}

export async function deleteUnusedImages(context: ServerContext): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const { database, clock } = transactionContext
    const itemsWithImage = database.select({ id: items.id }).from(items).where(sql`${items.imageKeys} @> array[${itemImages.mediaId}]`)
    const images = await database
      .delete(itemImages)
      .where(and(lt(itemImages.createdAt, subHours(clock.now(), UNUSED_IMAGE_RETENTION_HOURS)), notExists(itemsWithImage)))
      .returning()
    for (const { businessId, mediaId } of images) {
      await deleteMedia(transactionContext, businessId, mediaId)
    }
  })
}
