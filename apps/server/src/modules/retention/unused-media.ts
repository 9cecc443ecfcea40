import { campaigns, itemImages, mediaFiles, messages, templates } from '@recado/db/schema'
import { subDays } from 'date-fns/subDays'
import { and, eq, lt, notExists } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { deleteMedia } from '../media/media.ts'

// A phone can go offline between uploading a file and sending its message.
const UNUSED_MEDIA_RETENTION_DAYS = 7

/** Every column that holds the id of a media file. A file that none of them names is deleted. */
const REFERENCING_COLUMNS = [campaigns.mediaKey, itemImages.mediaId, messages.mediaKey, templates.mediaKey]

export async function deleteUnusedMedia(context: ServerContext): Promise<void> {
  const { database, clock } = context
  const unusedFiles = await database
    .select({ id: mediaFiles.id, businessId: mediaFiles.businessId })
    .from(mediaFiles)
    .where(and(
      lt(mediaFiles.createdAt, subDays(clock.now(), UNUSED_MEDIA_RETENTION_DAYS)),
      ...REFERENCING_COLUMNS.map(column => notExists(database.select({ column }).from(column.table).where(eq(column, mediaFiles.id)))),
    ))
  for (const { id, businessId } of unusedFiles) {
    await deleteMedia(context, businessId, id)
  }
}
