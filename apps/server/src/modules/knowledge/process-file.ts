import type { KnowledgeFileRow } from '@recado/db/schema'
import { knowledgeFiles } from '@recado/db/schema'
import { subHours } from 'date-fns/subHours'
import type { SQL } from 'drizzle-orm'
import { and, eq, lt } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { JobAttempt } from '../../infrastructure/jobs.ts'
import { getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { extractText } from './extraction/extract-text.ts'
import { ExtractionError } from './extraction/extraction-error.ts'
import { buildFileCondition } from './files.ts'
import type { FileJob } from './queues.ts'
import { indexDocument } from './search-index.ts'

const MAX_PROCESSING_HOURS = 2
const PROCESSING_CONDITION = eq(knowledgeFiles.status, 'processing')

/** Returns whether any file that matches `condition` was still being processed. */
async function finishFiles(context: ServerContext, condition: SQL | undefined, outcome: Pick<KnowledgeFileRow, 'status' | 'errorCode'>): Promise<boolean> {
  const files = await context.database.update(knowledgeFiles).set(outcome).where(and(condition, PROCESSING_CONDITION)).returning()
  for (const { businessId } of files) {
    invalidateResource(context, getOwnerRoom(businessId), 'knowledge')
  }
  return files.length > 0
}

async function indexFile(context: ServerContext, file: KnowledgeFileRow): Promise<void> {
  // For an empty file, flydrive's getBytes returns the contents of Node's buffer pool.
  if (file.sizeBytes === 0) {
    throw new ExtractionError('no_text')
  }
  const business = await getBusiness(context, file.businessId)
  const bytes = await context.integrations.storage.getBytes(file.storageKey)
  const text = await extractText(context, { bytes, mime: file.mime }, business.locale)
  await runInTransaction(context, async (transactionContext) => {
    // The update locks the row, and matches none if the file was deleted during extraction.
    if (await finishFiles(transactionContext, eq(knowledgeFiles.id, file.id), { status: 'ready', errorCode: null })) {
      await indexDocument(transactionContext, business, { id: file.id, kind: 'file', title: file.fileName, text })
    }
  })
}

export async function processFile(context: ServerContext, job: FileJob, { isLastAttempt }: JobAttempt): Promise<void> {
  const [file] = await context.database.select().from(knowledgeFiles).where(and(buildFileCondition(job), PROCESSING_CONDITION))
  if (!file) {
    return
  }
  try {
    await indexFile(context, file)
  }
  catch (error) {
    if (error instanceof ExtractionError) {
      await finishFiles(context, buildFileCondition(job), { status: 'failed', errorCode: error.code })
      return
    }
    if (isLastAttempt) {
      await finishFiles(context, buildFileCondition(job), { status: 'failed', errorCode: 'processing_failed' })
    }
    throw error
  }
}

/** A job whose process is killed on its last attempt leaves its file in `processing`. */
export async function failAbandonedFiles(context: ServerContext): Promise<void> {
  const abandonedCondition = lt(knowledgeFiles.createdAt, subHours(context.clock.now(), MAX_PROCESSING_HOURS))
  await finishFiles(context, abandonedCondition, { status: 'failed', errorCode: 'processing_failed' })
}
