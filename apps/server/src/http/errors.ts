import type { ErrorCode, ErrorResponse } from '@recado/contracts/errors'
import { ERROR_STATUSES } from '@recado/contracts/errors'
import type { ErrorHandler } from 'hono'
import { HTTPException } from 'hono/http-exception'
import type { Logger } from 'pino'

import { getDatabaseError } from '../infrastructure/database.ts'

// PostgreSQL raises these for U+0000 in text and in jsonb.
const NUL_CHARACTER_SQL_STATES = new Set(['22021', '22P05'])

/** `message` is for developers. The app shows its own text for `code` and interpolates `details`. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly details?: Record<string, unknown>

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.details = details
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', error.message)
  }
  if (NUL_CHARACTER_SQL_STATES.has(getDatabaseError(error)?.code ?? '')) {
    return new ApiError('invalid_request', 'Text must not contain the character U+0000')
  }
  return new ApiError('internal_error', 'The server failed to handle the request')
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { code, message, details } = convertToApiError(error)
    if (code === 'internal_error') {
      logger.error({ error, requestId: c.get('requestId') }, 'Request failed')
    }
    return c.json({ code, message, details } satisfies ErrorResponse, ERROR_STATUSES[code])
  }
}
