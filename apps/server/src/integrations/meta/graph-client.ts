import { createHmac } from 'node:crypto'

import type { FetchOptions } from 'ofetch'
import { ofetch } from 'ofetch'
import { z } from 'zod'

const GRAPH_TIMEOUT_MS = 12_000
const UPLOAD_TIMEOUT_MS = 60_000

export const INVALID_PARAMETER_CODE = 100
const TRANSIENT_CODES = [1, 2, 4, 17, 32, 613, 80006, 80007, 130429, 131000, 131016, 131056, 131057, 133004]
const AUTHORIZATION_CODES = [0, 3, 10, 190, 131005]

// These failures occur before any byte of the request is sent.
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH', 'UND_ERR_CONNECT_TIMEOUT']
const connectFailureSchema = z.object({ cause: z.object({ cause: z.object({ code: z.enum(CONNECT_ERROR_CODES) }) }) })

export const graphNodeSchema = z.object({ id: z.string() })

const pagingSchema = z.object({ cursors: z.object({ after: z.string() }).optional(), next: z.string().optional() })
const errorBodySchema = z.object({ error: z.object({ code: z.number(), error_subcode: z.number().optional() }) })

/** The Graph API refused the request. Its own message is omitted because it can quote the token. */
export class GraphError extends Error {
  readonly code: number
  readonly subcode?: number

  constructor(code: number, subcode?: number) {
    super(`The Graph API returned error code ${code}, subcode ${subcode ?? 'none'}`)
    this.name = 'GraphError'
    this.code = code
    this.subcode = subcode
  }
}

/** The Graph API gave no usable response. */
export class GraphUnavailableError extends Error {
  readonly wasRequestSent: boolean

  constructor(reason: string, wasRequestSent: boolean) {
    super(`The Graph API is unavailable: ${reason}`)
    this.name = 'GraphUnavailableError'
    this.wasRequestSent = wasRequestSent
  }
}

/** Whether Meta refused the request for a reason that a retry does not change. */
export function isGraphRefusal(error: unknown): boolean {
  return error instanceof GraphError && !TRANSIENT_CODES.includes(error.code)
}

/** Whether the token has expired, was revoked or lacks a permission. Codes 200 to 299 each name a permission. */
export function isAuthorizationCode(code: number): boolean {
  return AUTHORIZATION_CODES.includes(code) || (code >= 200 && code <= 299)
}

export function isAuthorizationError(error: unknown): boolean {
  return error instanceof GraphError && isAuthorizationCode(error.code)
}

export interface GraphAccess {
  accessToken: string
  appSecret: string
}

interface GraphRequest<Result> extends Pick<FetchOptions, 'method' | 'query' | 'body'> {
  path: string
  /** Absent only for the requests that obtain a token. */
  access?: GraphAccess
  headers?: Record<string, string>
  responseSchema: z.ZodType<Result>
}

export interface GraphClient {
  sendRequest: <Result>(request: GraphRequest<Result>) => Promise<Result>
  /** Reads every page of a list. `responseSchema` describes one item. */
  listItems: <Item>(request: GraphRequest<Item>) => Promise<Item[]>
}

export function createGraphClient(baseUrl: string): GraphClient {
  const client = ofetch.create({ baseURL: baseUrl, retry: false, ignoreResponseError: true, responseType: 'json' })

  async function sendRequest<Result>({ path, access, responseSchema, method, query, headers, body }: GraphRequest<Result>): Promise<Result> {
    // Meta refuses a wrong proof, so every request also verifies the app secret.
    const appSecretProof = access && createHmac('sha256', access.appSecret).update(access.accessToken).digest('hex')
    const response = await client.raw<unknown>(path, {
      method,
      body,
      query: { ...query, appsecret_proof: appSecretProof },
      headers: access && { Authorization: `Bearer ${access.accessToken}`, ...headers },
      // The `timeout` option of ofetch does not cover the response body.
      signal: AbortSignal.timeout(body instanceof FormData || body instanceof File ? UPLOAD_TIMEOUT_MS : GRAPH_TIMEOUT_MS),
    }).catch((error: unknown) => {
      // The error of ofetch is not attached as the cause: its message contains the URL with the proof.
      throw new GraphUnavailableError('no response', !connectFailureSchema.safeParse(error).success)
    })

    const errorBody = errorBodySchema.safeParse(response._data)
    if (errorBody.success) {
      throw new GraphError(errorBody.data.error.code, errorBody.data.error.error_subcode)
    }
    const result = responseSchema.safeParse(response._data)
    if (!response.ok || !result.success) {
      throw new GraphUnavailableError(`unexpected body with HTTP status ${response.status}`, true)
    }
    return result.data
  }

  async function listItems<Item>(request: GraphRequest<Item>): Promise<Item[]> {
    const responseSchema = z.object({ data: z.array(request.responseSchema), paging: pagingSchema.optional() })
    const items: Item[] = []
    let cursor: string | undefined
    do {
      const { data, paging } = await sendRequest({ ...request, query: { ...request.query, limit: 100, after: cursor }, responseSchema })
      items.push(...data)
      // The last page lacks `next`, but can still have cursors.
      cursor = paging?.next && paging.cursors?.after
    } while (cursor)
    return items
  }

  return { sendRequest, listItems }
}
