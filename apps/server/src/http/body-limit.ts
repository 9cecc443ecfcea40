import { MAX_UPLOAD_BYTES, MEGABYTE } from '@recado/contracts/media'
import type { Context, Next } from 'hono'
import { bodyLimit } from 'hono/body-limit'

import { ApiError } from './errors.ts'
import { isUploadRequest } from './uploads.ts'

// Meta sends webhooks of up to 3 MB.
const MAX_BODY_BYTES = 3 * MEGABYTE
// The margin covers the other fields of the form. Each upload route checks its own file limit.
const MAX_MULTIPART_BODY_BYTES = MAX_UPLOAD_BYTES + MEGABYTE

/** `bodyLimit` converts the body to a web stream, which is slow, so it handles only bodies of unknown length. */
export async function limitRequestBody(c: Context, next: Next): Promise<Response | void> {
  const isUpload = c.req.path.startsWith('/api/') && isUploadRequest(c)
  const maxBytes = isUpload ? MAX_MULTIPART_BODY_BYTES : MAX_BODY_BYTES

  function rejectBody(): never {
    throw new ApiError('body_too_large', `The request body exceeds the size limit of ${maxBytes} bytes`, { maxBytes })
  }

  if (Number(c.req.header('Content-Length')) > maxBytes) {
    rejectBody()
  }
  return c.req.header('Transfer-Encoding') ? bodyLimit({ maxSize: maxBytes, onError: rejectBody })(c, next) : next()
}
