import type { Context, Next } from 'hono'
import { bodyLimit } from 'hono/body-limit'

import { ApiError } from './errors.ts'

// Meta sends webhooks of up to 3 MB.
const MAX_BODY_BYTES = 3 * 1024 * 1024

function rejectBody(): never {
  throw new ApiError('body_too_large', `The request body exceeds the limit of ${MAX_BODY_BYTES} bytes`, { maxBytes: MAX_BODY_BYTES })
}

const limitChunkedBody = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: rejectBody })

/** `bodyLimit` converts the body to a web stream, which is slow, so it handles only bodies of unknown length. */
export async function limitRequestBody(c: Context, next: Next): Promise<Response | void> {
  if (Number(c.req.header('Content-Length')) > MAX_BODY_BYTES) {
    rejectBody()
  }
  return c.req.header('Transfer-Encoding') ? limitChunkedBody(c, next) : next()
}
