import { hash } from 'node:crypto'

import { rateLimits } from '@recado/db/schema'
import { getTableName, lt } from 'drizzle-orm'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'

import { ApiError } from '../http/errors.ts'
import type { ServerContext } from './context.ts'

/** Counted across all processes, on a connection of its own: use these functions outside transactions. */
export interface RateLimit {
  name: string
  maxCount: number
  windowSeconds: number
}

function createLimiter(context: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  })
}

/** The hash keeps email and IP addresses out of the table. */
function hashSubject(subject: string): string {
  return hash('sha256', subject)
}

/** Counts one use by `subject`. Returns 0 within the limit, and otherwise the seconds until it resets. */
export async function tryConsumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<number> {
  try {
    await createLimiter(context, limit).consume(hashSubject(subject))
    return 0
  }
  catch (error) {
    if (error instanceof RateLimiterRes) {
      return Math.max(1, Math.ceil(error.msBeforeNext / 1000))
    }
    throw error
  }
}

/** Counts one use by `subject`, and throws `rate_limited` past the limit. */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  const retryAfterSeconds = await tryConsumeRateLimit(context, limit, subject)
  if (retryAfterSeconds > 0) {
    throw new ApiError('rate_limited', `Rate limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} s`, { retryAfterSeconds })
  }
}

export async function resetRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).delete(hashSubject(subject))
}

export async function deleteExpiredRateLimits(context: ServerContext): Promise<void> {
  await context.database.delete(rateLimits).where(lt(rateLimits.expire, context.clock.now().getTime()))
}
