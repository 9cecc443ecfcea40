import type { PaymentCredentials, PaymentProviderKind } from '@recado/contracts/payment-providers'
import { paymentProviderStatusSchema } from '@recado/contracts/payment-providers'
import { z } from 'zod'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'

import { PAYMENT_PROVIDERS_KEY } from './provider-queries'

export async function connectPaymentProvider(body: PaymentCredentials): Promise<void> {
  await requestApi('/api/payment-providers', { method: 'POST', body, schema: paymentProviderStatusSchema })
  await invalidateCache({ queryKey: PAYMENT_PROVIDERS_KEY })
}

export async function disconnectPaymentProvider(provider: PaymentProviderKind): Promise<void> {
  await requestApi(`/api/payment-providers/${provider}`, { method: 'DELETE', schema: z.unknown() })
  await invalidateCache({ queryKey: PAYMENT_PROVIDERS_KEY })
}
