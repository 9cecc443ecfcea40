import { Readable } from 'node:stream'

import type { MediaVariant } from '@recado/contracts/media'
import type { MediaRow } from '@recado/db/schema'
import { create as createContentDisposition } from 'content-disposition'
import parseRange from 'range-parser'

import type { ServerContext } from '../../infrastructure/context.ts'
import { locateVariant } from './media.ts'

/** Streams a file, or the byte range that an audio player asks for. The headers keep a browser from running it as a page. */
export async function serveMedia(context: ServerContext, media: MediaRow, variant: MediaVariant, rangeHeader = ''): Promise<Response> {
  const { storage } = context.integrations
  const { storageKey, mime } = locateVariant(media, variant)
  const { contentLength } = await storage.getMetaData(storageKey)

  // range-parser returns -1 for an unsatisfiable range and -2 for an absent or malformed header.
  const ranges = parseRange(contentLength, rangeHeader)
  if (ranges === -1) {
    return new Response(null, { status: 416, headers: { 'Content-Range': `bytes */${contentLength}` } })
  }
  const range = ranges === -2 ? undefined : ranges[0]

  return new Response(Readable.toWeb(await storage.getStream(storageKey, { range })), {
    status: range ? 206 : 200,
    headers: {
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'private, max-age=31536000, immutable',
      'Content-Disposition': createContentDisposition(media.fileName ?? undefined),
      'Content-Length': String(range ? range.end - range.start + 1 : contentLength),
      'Content-Security-Policy': 'sandbox',
      'Content-Type': mime,
      'X-Content-Type-Options': 'nosniff',
      ...range && { 'Content-Range': `bytes ${range.start}-${range.end}/${contentLength}` },
    },
  })
}
