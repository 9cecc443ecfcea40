import type { PayPalCredentials } from '@recado/contracts/payment-providers'
import type { PaymentFailureReason } from '@recado/contracts/payments'
import { z } from 'zod'

import { PaymentRefusedError } from './payment-provider.ts'
import type { ProviderRequestOptions, ProviderResponse } from './provider-requests.ts'
import { parseProviderBody, sendProviderRequest } from './provider-requests.ts'

const tokenSchema = z.object({ access_token: z.string() })

const errorSchema = z.object({
  name: z.string().optional(),
  error: z.string().optional(),
  details: z.array(z.object({ issue: z.string() })).optional(),
}).catch({})

const FAILURE_REASON_BY_ISSUE: Record<string, PaymentFailureReason> = {
  invalid_client: 'credentials',
  invalid_token: 'credentials',
  PERMISSION_DENIED: 'credentials',
  INVALID_ACCOUNT_STATUS: 'account',
  PAYEE_ACCOUNT_NOT_VERIFIED: 'account',
  PAYEE_ACCOUNT_RESTRICTED: 'account',
  CURRENCY_NOT_SUPPORTED: 'currency',
  INVALID_CURRENCY_CODE: 'currency',
  DECIMAL_PRECISION: 'amount',
  DECIMALS_NOT_SUPPORTED: 'amount',
  MAX_VALUE_EXCEEDED: 'amount',
  TRANSACTION_LIMIT_EXCEEDED: 'amount',
  TRANSACTION_RECEIVING_LIMIT_EXCEEDED: 'amount',
  COMPLIANCE_VIOLATION: 'declined',
  MAX_NUMBER_OF_PAYMENT_ATTEMPTS_EXCEEDED: 'declined',
  PAYER_CANNOT_PAY: 'declined',
  TRANSACTION_REFUSED: 'declined',
}

export type SendPayPalRequest = (path: string, options?: ProviderRequestOptions) => Promise<ProviderResponse>

/** The most specific error code of a refusal, or an empty string. */
export function getPayPalIssue(response: ProviderResponse): string {
  const { details, name, error } = errorSchema.parse(response.body)
  return details?.[0]?.issue ?? name ?? error ?? ''
}

/** `defaultReason` applies to a refusal whose issue has no reason of its own. */
export function requirePayPalBody<Body>(response: ProviderResponse, schema: z.ZodType<Body>, defaultReason: PaymentFailureReason = 'other'): Body {
  if (!response.isSuccess) {
    const issue = getPayPalIssue(response)
    throw new PaymentRefusedError(FAILURE_REASON_BY_ISSUE[issue] ?? defaultReason, `PayPal returned HTTP status ${response.status} with issue "${issue}"`)
  }
  return parseProviderBody(response, schema)
}

/** `accessTokens` caches one token per set of credentials. A token is replaced when PayPal rejects it. */
export function createPayPalClient(baseUrl: string, credentials: PayPalCredentials, accessTokens: Map<string, string>): SendPayPalRequest {
  const basicCredentials = Buffer.from(`${credentials.clientId}:${credentials.clientSecret}`).toString('base64')
  const cacheKey = `${credentials.environment}:${basicCredentials}`

  async function requestAccessToken(): Promise<string> {
    const response = await sendProviderRequest(`${baseUrl}/v1/oauth2/token`, {
      method: 'POST',
      headers: { 'Authorization': `Basic ${basicCredentials}`, 'Content-Type': 'application/x-www-form-urlencoded' },
      body: 'grant_type=client_credentials',
    })
    const accessToken = requirePayPalBody(response, tokenSchema, 'credentials').access_token
    accessTokens.set(cacheKey, accessToken)
    return accessToken
  }

  function sendWithToken(path: string, options: ProviderRequestOptions, accessToken: string): Promise<ProviderResponse> {
    const headers = { ...options.headers, 'Authorization': `Bearer ${accessToken}`, 'Content-Type': 'application/json' }
    return sendProviderRequest(baseUrl + path, { ...options, headers })
  }

  return async (path, options = {}) => {
    const response = await sendWithToken(path, options, accessTokens.get(cacheKey) ?? await requestAccessToken())
    return response.status === 401 ? sendWithToken(path, options, await requestAccessToken()) : response
  }
}
