import { z } from 'zod'

import { idSchema } from './common.ts'

export const MEDIA_ERROR_STATUSES = {
  image_too_large: 413,
  unreadable_file: 422,
} as const

export const MEGABYTE = 1024 * 1024
export const MAX_UPLOAD_BYTES = 25 * MEGABYTE
export const MAX_IMAGE_MEGAPIXELS = 64

export const MEDIA_KINDS = ['image', 'audio', 'video', 'document'] as const
export type MediaKind = typeof MEDIA_KINDS[number]

/** A file that has no thumbnail or playback copy is served as its original. */
const MEDIA_VARIANTS = ['original', 'thumbnail', 'playback'] as const
export type MediaVariant = typeof MEDIA_VARIANTS[number]

export const mediaQuerySchema = z.object({ variant: z.enum(MEDIA_VARIANTS).default('original') })

export const mediaSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDIA_KINDS),
  mime: z.string(),
  fileName: z.string().nullable(),
  sizeBytes: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationMs: z.int().nullable(),
})
export type Media = z.infer<typeof mediaSchema>

/** The refusal of an oversized file, which the app and the server raise alike. */
export function describeOversizedFile(sizeBytes: number, maxBytes: number): { code: 'file_too_large', message: string, details: { maxMegabytes: number } } {
  return {
    code: 'file_too_large',
    message: `sizeBytes ${sizeBytes} exceeds the limit of ${maxBytes}`,
    details: { maxMegabytes: Math.round(maxBytes / MEGABYTE) },
  }
}
