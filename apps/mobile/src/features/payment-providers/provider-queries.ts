import type { PaymentProviderKind, PaymentProviderStatus } from '@recado/contracts/payment-providers'
import { paymentProviderPageSchema } from '@recado/contracts/payment-providers'
import type { QueryKey, UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { useAccount } from '@/lib/account-context'
import { requestApi } from '@/lib/api-client'

export const PAYMENT_PROVIDERS_KEY = ['payment-providers']

async function fetchProviders({ signal }: { signal: AbortSignal }): Promise<PaymentProviderStatus[]> {
  const page = await requestApi('/api/payment-providers', { schema: paymentProviderPageSchema, signal })
  return page.items
}

/** The key has the currency because it decides which providers the server offers. */
function useProvidersKey(): QueryKey {
  return [...PAYMENT_PROVIDERS_KEY, useAccount().business.currency]
}

export function usePaymentProvidersQuery(): UseQueryResult<PaymentProviderStatus[]> {
  return useQuery({ queryKey: useProvidersKey(), queryFn: fetchProviders })
}

export function useConnectedProvidersQuery(): UseQueryResult<PaymentProviderKind[]> {
  return useQuery({
    queryKey: useProvidersKey(),
    queryFn: fetchProviders,
    select: statuses => statuses.filter(status => status.isConnected).map(status => status.provider),
  })
}
