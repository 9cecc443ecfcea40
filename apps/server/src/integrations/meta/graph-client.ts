import { createHmac } from 'node:crypto'

import type { FetchOptions } from 'ofetch'
import { ofetch } from 'ofetch'
import { z } from 'zod'

const GRAPH_TIMEOUT_MS = 12_000

// These failures occur before any byte of the request is sent.
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH', 'UND_ERR_CONNECT_TIMEOUT']
const connectFailureSchema = z.object({ cause: z.object({ cause: z.object({ code: z.enum(CONNECT_ERROR_CODES) }) }) })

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

interface GraphRequest<Result> extends Pick<FetchOptions, 'method' | 'query' | 'body'> {
  path: string
  access: { accessToken: string, appSecret: string }
  responseSchema: z.ZodType<Result>
}

export interface GraphClient {
  sendRequest: <Result>(request: GraphRequest<Result>) => Promise<Result>
}

export function createGraphClient(baseUrl: string): GraphClient {
  const client = ofetch.create({ baseURL: baseUrl, timeout: GRAPH_TIMEOUT_MS, retry: false, ignoreResponseError: true, responseType: 'json' })
  return {
    async sendRequest({ path, access, responseSchema, method, query, body }) {
      // Meta refuses a wrong proof, so every request also verifies the app secret.
      const appSecretProof = createHmac('sha256', access.appSecret).update(access.accessToken).digest('hex')
      const response = await client.raw<unknown>(path, {
        method,
        body,
        query: { ...query, appsecret_proof: appSecretProof },
        headers: { Authorization: `Bearer ${access.accessToken}` },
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
    },
  }
}
