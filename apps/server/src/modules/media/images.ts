import { MAX_IMAGE_MEGAPIXELS } from '@recado/contracts/media'
import pLimit from 'p-limit'
import type { Sharp } from 'sharp'

import { ApiError } from '../../http/errors.ts'

// A progressive JPEG is decoded whole, which takes about 200 MB at the pixel limit.
const limitDecoding = pLimit(2)

export interface ImageSize {
  width: number
  height: number
}

/** sharp is loaded on first use, because of its size in memory. It decodes off the event loop. */
async function openImage(bytes: Uint8Array): Promise<Sharp> {
  const { default: sharp } = await import('sharp')
  // The cache of libvips would keep the decoders of finished images.
  sharp.cache(false)
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false })
}

function rejectImage(): never {
  throw new ApiError('unreadable_file', 'The file is not an image that can be decoded')
}

/** Reads the header only, and refuses an image whose pixels would take too much memory. */
export async function readImageSize(bytes: Uint8Array): Promise<ImageSize> {
  const image = await openImage(bytes)
  const { format, autoOrient: { width, height } } = await image.metadata().catch(rejectImage)
  // The cost of rendering an SVG is not bounded by its size.
  if (format === 'svg') {
    rejectImage()
  }
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'image_too_large',
      `${width} x ${height} pixels exceed the limit of ${MAX_IMAGE_MEGAPIXELS} megapixels`,
      { maxMegapixels: MAX_IMAGE_MEGAPIXELS },
    )
  }
  return { width, height }
}

/** An upright JPEG without metadata, whose longer edge is at most `maxEdge` pixels. */
export async function resizeImage(bytes: Uint8Array, maxEdge: number): Promise<Buffer> {
  await readImageSize(bytes)
  const image = await openImage(bytes)
  return limitDecoding(() => image
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectImage))
}
