import { randomUUID } from 'node:crypto'

import type { Media, MediaVariant } from '@recado/contracts/media'
import type { MediaRow } from '@recado/db/schema'
import { mediaFiles } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { getOnlyRow, requireRow } from '../../infrastructure/queries.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { analyzeMedia } from './analyze-media.ts'
import type { MediaJob } from './queues.ts'
import { MEDIA_DELETION_QUEUE } from './queues.ts'

interface NewMedia {
  bytes: Uint8Array
  fileName?: string | null
}

function getStoragePrefix({ businessId, mediaId }: MediaJob): string {
  return `${businessId}/media/${mediaId}`
}

/** Where a variant is stored, and its type. */
export function locateVariant(media: MediaRow, variant: MediaVariant): { storageKey: string, mime: string } {
  const prefix = getStoragePrefix({ businessId: media.businessId, mediaId: media.id })
  if (variant === 'thumbnail' && media.kind === 'image') {
    return { storageKey: `${prefix}/thumbnail`, mime: 'image/jpeg' }
  }
  if (variant === 'playback' && media.hasPlaybackCopy) {
    return { storageKey: `${prefix}/playback`, mime: 'audio/mp4' }
  }
  return { storageKey: `${prefix}/original`, mime: media.mime }
}

export function serializeMedia({ id, kind, mime, fileName, sizeBytes, width, height, durationMs }: MediaRow): Media {
  return { id, kind, mime, fileName, sizeBytes, width, height, durationMs }
}

/** Types a file from its bytes and stores it with its thumbnail or playback copy. Call it outside transactions. */
export async function storeMedia(context: ServerContext, businessId: string, { bytes, fileName }: NewMedia): Promise<MediaRow> {
  if (bytes.length === 0) {
    throw new ApiError('unreadable_file', 'The file is empty')
  }
  const { thumbnailBytes, playbackBytes, ...properties } = await analyzeMedia(context, bytes)
  const id = randomUUID()
  const prefix = getStoragePrefix({ businessId, mediaId: id })
  for (const [variant, variantBytes] of Object.entries({ original: bytes, thumbnail: thumbnailBytes, playback: playbackBytes })) {
    if (variantBytes) {
      await context.integrations.storage.put(`${prefix}/${variant}`, variantBytes)
    }
  }
  return getOnlyRow(await context.database
    .insert(mediaFiles)
    .values({ ...properties, id, businessId, fileName, sizeBytes: bytes.length, hasPlaybackCopy: Boolean(playbackBytes), createdAt: context.clock.now() })
    .returning())
}

export async function getMedia(context: ServerContext, businessId: string, mediaId: string): Promise<MediaRow> {
  const rows = await context.database.select().from(mediaFiles).where(and(eq(mediaFiles.businessId, businessId), eq(mediaFiles.id, mediaId)))
  return requireRow(rows, 'Media', mediaId)
}

export async function readMediaBytes(context: ServerContext, media: MediaRow, variant: MediaVariant = 'original'): Promise<Uint8Array> {
  return context.integrations.storage.getBytes(locateVariant(media, variant).storageKey)
}

/** Deletes the row at once and the files in a job, so it is safe inside a transaction. */
export async function deleteMedia(context: ServerContext, businessId: string, mediaId: string): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    await transactionContext.database.delete(mediaFiles).where(and(eq(mediaFiles.businessId, businessId), eq(mediaFiles.id, mediaId)))
    await enqueueJob(transactionContext, MEDIA_DELETION_QUEUE, { businessId, mediaId })
  })
}

export async function deleteStoredFiles(context: ServerContext, job: MediaJob): Promise<void> {
  await context.integrations.storage.deleteAll(getStoragePrefix(job))
}
