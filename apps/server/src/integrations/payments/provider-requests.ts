import type { FetchOptions } from 'ofetch'
import { ofetch } from 'ofetch'
import type { z } from 'zod'

import { PaymentUnavailableError } from './payment-provider.ts'

// Two sequential requests must fit in the app's 15 s timeout.
const REQUEST_TIMEOUT_MS = 7000

export type ProviderRequestOptions = Pick<FetchOptions, 'method' | 'body'> & { headers?: Record<string, string> }

export interface ProviderResponse {
  isSuccess: boolean
  status: number
  body: unknown
}

/** Returns a success or a refusal, and throws `PaymentUnavailableError` for every temporary failure. */
export async function sendProviderRequest(url: string, options: ProviderRequestOptions): Promise<ProviderResponse> {
  const { host } = new URL(url)
  // The `timeout` option of ofetch does not cover the response body.
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  const response = await ofetch.raw<unknown>(url, { ...options, signal, retry: false, ignoreResponseError: true }).catch(() => {
    // The error of ofetch is not attached as the cause: it holds the Authorization header.
    throw new PaymentUnavailableError(`${host} gave no response`)
  })
  if (response.status >= 500 || [408, 409, 429].includes(response.status)) {
    throw new PaymentUnavailableError(`${host} returned HTTP status ${response.status}`)
  }
  return { isSuccess: response.ok, status: response.status, body: response._data }
}

export function parseProviderBody<Body>(response: ProviderResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.body)
  if (!result.success) {
    throw new PaymentUnavailableError(`The provider returned an unexpected body with HTTP status ${response.status}`)
  }
  return result.data
}
