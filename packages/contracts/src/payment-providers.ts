import { z } from 'zod'

import { createPageSchema } from './common.ts'
import { isWholeAmount } from './money.ts'

export const PAYMENT_PROVIDER_KINDS = ['mercadopago', 'paypal'] as const
export type PaymentProviderKind = typeof PAYMENT_PROVIDER_KINDS[number]
export const paymentProviderKindSchema = z.enum(PAYMENT_PROVIDER_KINDS)

interface PaymentProviderRules {
  name: string
  currencies: string[]
  /** The provider refuses a fraction in these currencies. */
  wholeCurrencies: string[]
}

export const PAYMENT_PROVIDERS: Record<PaymentProviderKind, PaymentProviderRules> = {
  mercadopago: {
    name: 'Mercado Pago',
    currencies: ['ARS', 'BRL', 'CLP', 'COP', 'MXN', 'PEN', 'UYU'],
    wholeCurrencies: ['CLP', 'COP'],
  },
  paypal: {
    name: 'PayPal',
    currencies: 'AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD HUF ILS JPY MXN MYR NOK NZD PHP PLN RUB SEK SGD THB TWD USD'.split(' '),
    wholeCurrencies: ['HUF', 'JPY', 'TWD'],
  },
}

export function listProvidersForCurrency(currency: string): PaymentProviderKind[] {
  return PAYMENT_PROVIDER_KINDS.filter(provider => PAYMENT_PROVIDERS[provider].currencies.includes(currency))
}

export function hasAcceptedPrecision(amount: string, currency: string, provider: PaymentProviderKind): boolean {
  return isWholeAmount(amount) || !PAYMENT_PROVIDERS[provider].wholeCurrencies.includes(currency)
}

// A credential is sent in an HTTP header, which takes printable ASCII only.
const credentialSchema = z.string().trim().max(500).regex(/^[\x21-\x7E]*$/)

export const payPalCredentialsSchema = z.object({
  provider: z.literal('paypal'),
  clientId: credentialSchema.min(1),
  clientSecret: credentialSchema.min(1),
  environment: z.enum(['live', 'sandbox']).default('live'),
})
export type PayPalCredentials = z.infer<typeof payPalCredentialsSchema>

export const mercadoPagoCredentialsSchema = z.object({
  provider: z.literal('mercadopago'),
  accessToken: credentialSchema.min(1),
  /** When set, a notification must carry a matching `x-signature`. */
  webhookSecret: credentialSchema.optional(),
})
export type MercadoPagoCredentials = z.infer<typeof mercadoPagoCredentialsSchema>

export const paymentCredentialsSchema = z.discriminatedUnion('provider', [payPalCredentialsSchema, mercadoPagoCredentialsSchema])
export type PaymentCredentials = z.infer<typeof paymentCredentialsSchema>

export const paymentProviderStatusSchema = z.object({
  provider: paymentProviderKindSchema,
  isConnected: z.boolean(),
  /** The credentials belong to PayPal's sandbox, which moves no money. */
  isSandbox: z.boolean(),
  /** The latest notification failed verification. */
  hasSignatureError: z.boolean(),
  webhookUrl: z.string(),
})
export type PaymentProviderStatus = z.infer<typeof paymentProviderStatusSchema>

export const paymentProviderPageSchema = createPageSchema(paymentProviderStatusSchema)
