import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker } from '../../infrastructure/jobs.ts'
import { deleteUnusedImages } from './item-images.ts'

export const CATALOG_JOB_WORKERS: JobWorker[] = [
  defineRecurringWorker('delete-unused-item-images', '40 3 * * *', deleteUnusedImages),
]
