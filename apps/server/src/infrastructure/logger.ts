import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'
import type { DestinationStream, Logger } from 'pino'
import { pino } from 'pino'

/**
 * Copies an allowlist of fields, because library errors carry request bodies, headers and row values.
 * The message and stack of a Drizzle error include the bound parameters, so only its SQL text is kept.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) }
  }
  if (error instanceof pg.DatabaseError) {
    // The message of a data exception (SQLSTATE class 22) quotes the rejected value.
    const message = error.code?.startsWith('22') ? undefined : error.message
    return { type: 'DatabaseError', code: error.code, constraint: error.constraint, message }
  }
  // The message and stack of an AI SDK error can quote a prompt or a completion, and those of a JSON syntax error its input.
  if (error instanceof Error && (error.name.startsWith('AI_') || error instanceof SyntaxError)) {
    const statusCode = 'statusCode' in error ? error.statusCode : undefined
    return { type: error.name, statusCode, cause: error.cause && serializeError(error.cause) }
  }
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack, cause: error.cause && serializeError(error.cause) }
  }
  return { type: typeof error }
}

/** Log an error under the key `error`, so that it passes through the serializer. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination)
}
