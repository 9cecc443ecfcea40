import type { PaymentFailureReason } from '@recado/contracts/payments'
import { z } from 'zod'

import { PaymentRefusedError } from './payment-provider.ts'
import type { ProviderRequestOptions, ProviderResponse } from './provider-requests.ts'
import { parseProviderBody, sendProviderRequest } from './provider-requests.ts'

const errorSchema = z.object({ error: z.string().catch(''), message: z.string().catch('') }).catch({ error: '', message: '' })

const FAILURE_REASON_BY_ERROR: Record<string, PaymentFailureReason> = {
  invalid_access_token: 'credentials',
  collector_does_not_comply_with_current_regulation: 'account',
  invalid_items: 'amount',
}

export type SendMercadoPagoRequest = (path: string, options?: ProviderRequestOptions) => Promise<ProviderResponse>

function getFailureReason(status: number, { error, message }: z.infer<typeof errorSchema>): PaymentFailureReason {
  if (status === 401 || status === 403) {
    return 'credentials'
  }
  return message.includes('currency_id') ? 'currency' : FAILURE_REASON_BY_ERROR[error] ?? 'other'
}

export function requireMercadoPagoBody<Body>(response: ProviderResponse, schema: z.ZodType<Body>): Body {
  if (!response.isSuccess) {
    const errorBody = errorSchema.parse(response.body)
    throw new PaymentRefusedError(
      getFailureReason(response.status, errorBody),
      `Mercado Pago returned HTTP status ${response.status} with error "${errorBody.error}"`,
    )
  }
  return parseProviderBody(response, schema)
}

export function createMercadoPagoClient(baseUrl: string, accessToken: string): SendMercadoPagoRequest {
  return (path, options) => sendProviderRequest(baseUrl + path, { ...options, headers: { Authorization: `Bearer ${accessToken}` } })
}
