import { errorResponseSchema } from '@recado/contracts/errors'
import i18next from 'i18next'
import type { FetchOptions } from 'ofetch'
import { ofetch } from 'ofetch'
import type { z } from 'zod'

import { ApiError } from './api-error'
import { denyPermission, setSessionToken, useSessionStore } from './session-store'

const REQUEST_TIMEOUT_MS = 15_000

let apiUrl = ''

interface ApiRequest<Result> extends Pick<FetchOptions, 'method' | 'query' | 'body' | 'signal'> {
  /** Use `z.unknown()` for a response without a body. */
  schema: z.ZodType<Result>
}

export function setApiUrl(url: string): void {
  apiUrl = url
}

export function getApiUrl(): string {
  return apiUrl
}

export function buildRequestHeaders(token: string | null): Record<string, string> {
  return { 'Accept-Language': i18next.language, ...token && { Authorization: `Bearer ${token}` } }
}

/** A 401 ends the session that made the request, and a 403 hides the actions of its permission. */
export function handleRefusal(status: number, body: unknown, requestToken: string | null): ApiError {
  const error = new ApiError(status, errorResponseSchema.safeParse(body).data ?? { code: 'internal_error', message: `HTTP status ${status}` })
  if (status === 401 && requestToken === useSessionStore.getState().token) {
    setSessionToken(null)
  }
  if (error.code === 'forbidden') {
    denyPermission(error.details.permission)
  }
  return error
}

export async function requestApi<Result>(path: string, { schema, signal, ...options }: ApiRequest<Result>): Promise<Result> {
  const { token } = useSessionStore.getState()
  // ofetch ignores its own timeout option when it is given a signal.
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  const response = await ofetch.raw<unknown>(path, {
    ...options,
    baseURL: apiUrl,
    headers: buildRequestHeaders(token),
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    retry: false,
    ignoreResponseError: true,
  }).catch(() => {
    throw new ApiError(0, { code: timeoutSignal.aborted ? 'timeout' : 'network_error', message: `No response from ${path}` })
  })
  if (!response.ok) {
    throw handleRefusal(response.status, response._data, token)
  }
  return schema.parse(response._data)
}
