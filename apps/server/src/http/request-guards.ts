import type { MiddlewareHandler } from 'hono'
import { LRUCache } from 'lru-cache'
import type { LimitFunction } from 'p-limit'
import pLimit from 'p-limit'

import type { ServerContext } from '../infrastructure/context.ts'
import type { RateLimit } from '../infrastructure/rate-limits.ts'
import { consumeRateLimit, tryConsumeRateLimit } from '../infrastructure/rate-limits.ts'
import { getClientAddress } from './client-address.ts'
import { renderMessagePage } from './page-layout.ts'
import { getRequestLocale } from './request-locale.ts'
import type { RouterEnvironment } from './router.ts'
import { isUploadRequest } from './uploads.ts'

const UPLOADS_PER_USER: RateLimit = { name: 'uploads', maxCount: 100, windowSeconds: 10 * 60 }
const PAGE_VIEWS_PER_ADDRESS: RateLimit = { name: 'page-views', maxCount: 120, windowSeconds: 60 }
const PAYMENT_NOTIFICATIONS_PER_SENDER: RateLimit = { name: 'payment-notifications', maxCount: 120, windowSeconds: 60 }

const MAX_CONCURRENT_UPLOAD_COUNT = 3
const MAX_UPLOADING_USER_COUNT = 1000

const NON_PAGE_PATH_PATTERN = /^\/(?:api|webhooks)\//

/** An upload is parsed in memory, so a user's further uploads wait with their bodies unread. */
export function limitUploads(context: ServerContext): MiddlewareHandler<RouterEnvironment> {
  const limitersByUserId = new LRUCache<string, LimitFunction>({ max: MAX_UPLOADING_USER_COUNT, memoMethod: () => pLimit(MAX_CONCURRENT_UPLOAD_COUNT) })
  return async (c, next) => {
    if (!isUploadRequest(c)) {
      return next()
    }
    await consumeRateLimit(context, UPLOADS_PER_USER, c.var.user.id)
    const limitConcurrency = limitersByUserId.memo(c.var.user.id)
    await limitConcurrency(next)
  }
}

/** Verifying a notification takes a request to the provider. The limit is per address, so forged requests do not block the provider's. */
export function limitPaymentNotificationRate(context: ServerContext): MiddlewareHandler<RouterEnvironment> {
  return async (c, next) => {
    const clientAddress = getClientAddress(c, context.config.TRUSTED_PROXY_COUNT)
    // The business id in the path matches in any letter case.
    await consumeRateLimit(context, PAYMENT_NOTIFICATIONS_PER_SENDER, `${clientAddress} ${c.req.path.toLowerCase()}`)
    await next()
  }
}

/** Applies to every path outside the API and the webhooks, so a new public page is guarded by default. */
export function guardPublicPages(context: ServerContext): MiddlewareHandler<RouterEnvironment> {
  return async (c, next) => {
    if (NON_PAGE_PATH_PATTERN.test(c.req.path)) {
      return next()
    }
    // The URL of a page can hold a token, and its content changes with the state of a payment.
    c.header('Cache-Control', 'no-store')
    c.header('Referrer-Policy', 'strict-origin')
    c.header('X-Content-Type-Options', 'nosniff')
    c.header('X-Frame-Options', 'DENY')

    const retryAfterSeconds = await tryConsumeRateLimit(context, PAGE_VIEWS_PER_ADDRESS, getClientAddress(c, context.config.TRUSTED_PROXY_COUNT))
    if (retryAfterSeconds === 0) {
      return next()
    }
    return c.html(renderMessagePage(getRequestLocale(c), 'pages:rateLimited'), 429, { 'Retry-After': String(retryAfterSeconds) })
  }
}
