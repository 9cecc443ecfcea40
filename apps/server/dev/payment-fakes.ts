import type { PaymentCredentials, PaymentProviderKind } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import { paymentAccounts } from '@recado/db/schema'

import type { ServerContext } from '../src/infrastructure/context.ts'
import { connectPaymentProvider, decryptCredentials } from '../src/modules/payments/payment-accounts.ts'
import type { FakeServices } from '../test/fakes/fake-services.ts'
import { buildMercadoPagoCredentials } from '../test/fakes/payments/mercadopago-server.ts'
import { buildPayPalCredentials } from '../test/fakes/payments/paypal-server.ts'

const ACCOUNT_NAME = 'dev'

/** A Mercado Pago account charges one currency, so each currency has its own. */
export function getMercadoPagoAccountName(currency: string): string {
  return `${ACCOUNT_NAME}_${currency.toLowerCase()}`
}

export const DEV_PAYMENT_CREDENTIALS = {
  mercadopago: buildMercadoPagoCredentials(getMercadoPagoAccountName('MXN')),
  paypal: buildPayPalCredentials(ACCOUNT_NAME),
} satisfies Record<PaymentProviderKind, PaymentCredentials>

export function addPaymentAccounts(fakes: FakeServices): void {
  for (const currency of PAYMENT_PROVIDERS.mercadopago.currencies) {
    fakes.mercadopago.addAccount(getMercadoPagoAccountName(currency), currency)
  }
  fakes.paypal.addAccount(ACCOUNT_NAME, 'MXN')
}

/** The fakes start empty, so the stored accounts register with them again. A link renews its own checkout when it is opened. */
export async function connectPaymentFakes(context: ServerContext, fakes: FakeServices): Promise<void> {
  for (const account of await context.database.select().from(paymentAccounts)) {
    await connectPaymentProvider(context, account.businessId, decryptCredentials(context, account))
      .catch((error: unknown) => context.logger.warn({ error, businessId: account.businessId }, 'Reconnecting a payment provider failed'))
  }
  fakes.mercadopago.startDelivery()
  fakes.paypal.startDelivery()
}
