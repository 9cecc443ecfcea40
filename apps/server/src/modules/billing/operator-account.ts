import type { PaymentCredentials, PaymentProviderKind } from '@recado/contracts/payment-providers'

import type { Config } from '../../config.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import type { PaymentProvider } from '../../integrations/payments/payment-provider.ts'

export interface OperatorAccount {
  provider: PaymentProviderKind
  adapter: PaymentProvider
  /** The price of one month of Pro. */
  amount: string
  currency: string
  webhookUrl: string
}

function findCredentials(config: Config): PaymentCredentials | undefined {
  const { OPERATOR_MERCADOPAGO_ACCESS_TOKEN: accessToken, OPERATOR_PAYPAL_CLIENT_ID: clientId, OPERATOR_PAYPAL_CLIENT_SECRET: clientSecret } = config
  if (accessToken) {
    return { provider: 'mercadopago', accessToken, webhookSecret: config.OPERATOR_MERCADOPAGO_WEBHOOK_SECRET }
  }
  return clientId && clientSecret ? { provider: 'paypal', clientId, clientSecret, environment: config.OPERATOR_PAYPAL_ENVIRONMENT } : undefined
}

/** Undefined unless the operator has configured both credentials and a price. */
export function findOperatorAccount({ config, integrations }: ServerContext): OperatorAccount | undefined {
  const credentials = findCredentials(config)
  if (!credentials || !config.PRO_PRICE) {
    return undefined
  }
  return {
    provider: credentials.provider,
    adapter: integrations.createPaymentProvider(credentials),
    amount: config.PRO_PRICE,
    currency: config.PRO_CURRENCY,
    webhookUrl: `${config.PUBLIC_URL}/webhooks/plan`,
  }
}

/** Defaults to the address in MAIL_FROM, without its display name. */
export function getOperatorEmail(config: Config): string {
  return config.OPERATOR_EMAIL ?? config.MAIL_FROM.replaceAll(/^.*<|>$/g, '')
}
