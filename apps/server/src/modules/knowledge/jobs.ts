import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { deleteStoredFile } from './files.ts'
import { failAbandonedFiles, processFile } from './process-file.ts'
import { EXTRACTION_QUEUE, FILE_DELETION_QUEUE } from './queues.ts'

export const KNOWLEDGE_JOB_WORKERS: JobWorker[] = [
  defineWorker(EXTRACTION_QUEUE, processFile),
  defineWorker(FILE_DELETION_QUEUE, deleteStoredFile),
  defineRecurringWorker('fail-abandoned-knowledge-files', '20 * * * *', failAbandonedFiles),
]
