import type { HttpBindings } from '@hono/node-server'
import { OpenAPIHono } from '@hono/zod-openapi'
import type { MemberRow } from '@recado/db/schema'
import type { z } from 'zod'

import { ApiError } from './errors.ts'

export interface AuthenticatedUser {
  id: string
  email: string
  sessionId: string
  /** Null until the user creates or joins a business. */
  member: MemberRow | null
}

export interface RouterEnvironment {
  Bindings: HttpBindings
  Variables: {
    requestId: string
    /** Set by `authenticateRequests`. */
    user: AuthenticatedUser
    /** Set by `requirePermission`. */
    member: MemberRow
  }
}

export type Router = OpenAPIHono<RouterEnvironment>

export const BEARER_SECURITY = [{ bearer: [] }]
export const NO_CONTENT_RESPONSE = { description: 'No content' }

export function createRouter(): Router {
  return new OpenAPIHono<RouterEnvironment>({
    defaultHook: (result) => {
      if (!result.success) {
        const issueMessages = result.error.issues.slice(0, 10).map(issue => `${issue.path.join('.') || result.target}: ${issue.message}`)
        throw new ApiError('invalid_request', issueMessages.join('; '))
      }
    },
  })
}

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } }
}

/** Without `required`, a request that has no body skips validation. */
export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } }
}

export function describeJsonResponse<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { description: string } {
  return { description: 'Success', content: { 'application/json': { schema } } }
}

export function serveOpenApiDocument(app: Router): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' })
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Recado API', version: '1.0.0', description: 'Every error response is `{ code, message, details? }`.' },
  })
}
