import { MAX_UPLOAD_BYTES, MEGABYTE } from '@recado/contracts/media'
import type { Context, Next } from 'hono'
import { bodyLimit } from 'hono/body-limit'

import { ApiError } from './errors.ts'
import { isUploadRequest } from './uploads.ts'

// Meta sends webhooks of up to 3 MB.
const MAX_BODY_BYTES = 3 * MEGABYTE
// The margin covers the other fields of the form. Each upload route checks its own file limit.
const MAX_MULTIPART_BODY_BYTES = MAX_UPLOAD_BYTES + MEGABYTE
const AUTHENTICATED_PATH_PATTERN = /^\/api\/(?!auth\/)/

/** `bodyLimit` converts the body to a web stream, which is slow, so it handles only bodies of unknown length. */
async function limitBodySize(c: Context, next: Next, maxBytes: number): Promise<Response | void> {
  function rejectBody(): never {
    throw new ApiError('body_too_large', `The request body exceeds the size limit of ${maxBytes} bytes`, { maxBytes })
  }

  if (Number(c.req.header('Content-Length')) > maxBytes) {
    rejectBody()
  }
  return c.req.header('Transfer-Encoding') ? bodyLimit({ maxSize: maxBytes, onError: rejectBody })(c, next) : next()
}

/** Applies to every path that `limitAuthenticatedBody` does not cover. */
export async function limitPublicBody(c: Context, next: Next): Promise<Response | void> {
  return AUTHENTICATED_PATH_PATTERN.test(c.req.path) ? next() : limitBodySize(c, next, MAX_BODY_BYTES)
}

/** It buffers a chunked body, so register it after authentication and the upload limits. */
export async function limitAuthenticatedBody(c: Context, next: Next): Promise<Response | void> {
  return limitBodySize(c, next, isUploadRequest(c) ? MAX_MULTIPART_BODY_BYTES : MAX_BODY_BYTES)
}
