import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'

import { ApiError } from '../../http/errors.ts'
import { PaymentRefusedError, PaymentUnavailableError } from '../../integrations/payments/payment-provider.ts'

/** Throws a provider's failure as an `ApiError`, and any other error unchanged. */
export function rethrowProviderError(error: unknown, provider: PaymentProviderKind): never {
  const providerName = PAYMENT_PROVIDERS[provider].name
  if (error instanceof PaymentRefusedError) {
    throw new ApiError('payment_refused', error.message, { providerName, reason: error.reason })
  }
  if (error instanceof PaymentUnavailableError) {
    throw new ApiError('provider_unavailable', error.message, { providerName })
  }
  throw error
}
