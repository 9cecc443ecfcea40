import type { PaymentCredentials } from '@recado/contracts/payment-providers'

import type { Config } from '../../config.ts'
import { createMercadoPagoClient } from './mercadopago-client.ts'
import { createMercadoPagoProvider } from './mercadopago-provider.ts'
import type { PaymentProvider } from './payment-provider.ts'
import { createPayPalClient } from './paypal-client.ts'
import { createPayPalProvider } from './paypal-provider.ts'

export type PaymentProviderFactory = (credentials: PaymentCredentials) => PaymentProvider

export function createPaymentProviderFactory(
  config: Pick<Config, 'MERCADOPAGO_API_URL' | 'PAYPAL_API_URL' | 'PAYPAL_SANDBOX_API_URL'>,
): PaymentProviderFactory {
  const payPalAccessTokens = new Map<string, string>()
  return (credentials) => {
    if (credentials.provider === 'mercadopago') {
      return createMercadoPagoProvider(createMercadoPagoClient(config.MERCADOPAGO_API_URL, credentials.accessToken), credentials.webhookSecret)
    }
    const baseUrl = credentials.environment === 'live' ? config.PAYPAL_API_URL : config.PAYPAL_SANDBOX_API_URL
    return createPayPalProvider(createPayPalClient(baseUrl, credentials, payPalAccessTokens))
  }
}
