import { hash } from 'node:crypto'

import { rateLimits } from '@recado/db/schema'
import { getTableName, lt } from 'drizzle-orm'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'

import { ApiError } from '../http/errors.ts'
import type { ServerContext } from './context.ts'

export interface RateLimit {
  name: string
  maxCount: number
  windowSeconds: number
}

/** Counts one use by `subject` across all processes, and throws `rate_limited` past the limit. Call it outside transactions. */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  })
  try {
    // The hash keeps email and IP addresses out of the table.
    await limiter.consume(hash('sha256', subject))
  }
  catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError('rate_limited', `Rate limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} s`, {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
      })
    }
    throw error
  }
}

export async function deleteExpiredRateLimits(context: ServerContext): Promise<void> {
  await context.database.delete(rateLimits).where(lt(rateLimits.expire, context.clock.now().getTime()))
}
