import { describeOversizedFile } from '@recado/contracts/media'
import type { Context } from 'hono'
import { z } from 'zod'

import { ApiError } from './errors.ts'

const MAX_FILE_NAME_LENGTH = 255

/** Extend it for a route that takes further fields. */
export const uploadFormSchema = z.object({
  file: z.instanceof(File).meta({ type: 'string', format: 'binary' }),
  /** The phone uploads a file under its name on disk, so it sends the original name separately. */
  fileName: z.string().optional(),
})

export interface Upload {
  bytes: Buffer
  fileName: string
}

export function isUploadRequest(c: Context): boolean {
  return /^multipart\/form-data/i.test(c.req.header('Content-Type') ?? '')
}

export function describeUploadBody<Schema extends z.ZodType>(schema: Schema): { required: true, content: { 'multipart/form-data': { schema: Schema } } } {
  return { required: true, content: { 'multipart/form-data': { schema } } }
}

function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    const { code, message, details } = describeOversizedFile(sizeBytes, maxBytes)
    throw new ApiError(code, message, details)
  }
}

export async function readUpload({ file, fileName }: z.infer<typeof uploadFormSchema>, maxBytes: number): Promise<Upload> {
  assertFileSize(file.size, maxBytes)
  // The end of a long name is kept, because it has the extension.
  return { bytes: Buffer.from(await file.arrayBuffer()), fileName: (fileName || file.name).slice(-MAX_FILE_NAME_LENGTH).toWellFormed() }
}
