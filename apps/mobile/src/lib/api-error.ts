import type { ErrorResponse } from '@recado/contracts/errors'

export class ApiError extends Error {
  /** 0 when no response arrived. */
  readonly status: number
  readonly code: string
  readonly details: Record<string, unknown>

  constructor(status: number, { code, message, details = {} }: ErrorResponse) {
    super(message)
    this.name = 'ApiError'
    this.status = status
    this.code = code
    this.details = details
  }
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500)
}
