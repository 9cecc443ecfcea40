import { z } from 'zod'

import type { SendMercadoPagoRequest } from './mercadopago-client.ts'
import { requireMercadoPagoBody } from './mercadopago-client.ts'
import { listMercadoPagoPayments, readMercadoPagoNotification } from './mercadopago-notifications.ts'
import type { Checkout, CheckoutRequest, CheckoutStatus, PaymentProvider } from './payment-provider.ts'
import { PaymentRefusedError } from './payment-provider.ts'

/** An account charges only in the currency of its country's site. */
const CURRENCY_BY_SITE_ID: Record<string, string> = { MLA: 'ARS', MLB: 'BRL', MLC: 'CLP', MCO: 'COP', MLM: 'MXN', MPE: 'PEN', MLU: 'UYU' }

const userSchema = z.object({ id: z.coerce.string(), site_id: z.string() })
const createdPreferenceSchema = z.object({ id: z.string(), init_point: z.url() })
const preferenceItemsSchema = z.object({ items: z.array(z.unknown()) })

/** Mercado Pago documents only numeric offsets. */
function formatTimestamp(time: Date): string {
  return time.toISOString().replace('Z', '+00:00')
}

async function getCollectorId(sendRequest: SendMercadoPagoRequest, currency: string): Promise<string> {
  const user = requireMercadoPagoBody(await sendRequest('/users/me'), userSchema)
  if (CURRENCY_BY_SITE_ID[user.site_id] !== currency) {
    throw new PaymentRefusedError('currency', `An account with site_id ${user.site_id} cannot charge ${currency}`)
  }
  return user.id
}

async function createPreference(sendRequest: SendMercadoPagoRequest, request: CheckoutRequest): Promise<Checkout> {
  const response = await sendRequest('/checkout/preferences', {
    method: 'POST',
    body: {
      items: [{ title: request.description, quantity: 1, unit_price: Number(request.amount), currency_id: request.currency }],
      external_reference: request.reference,
      // source_news suppresses the legacy IPN notifications, which cannot be verified.
      notification_url: `${request.webhookUrl}?source_news=webhooks`,
      back_urls: { success: request.returnUrl, pending: request.returnUrl, failure: request.cancelUrl },
      auto_return: 'approved',
      expires: true,
      expiration_date_to: formatTimestamp(request.expiresAt),
      // A cash voucher can be paid days after the link has expired.
      payment_methods: { excluded_payment_types: [{ id: 'ticket' }, { id: 'atm' }] },
    },
  })
  const preference = requireMercadoPagoBody(response, createdPreferenceSchema)
  return { id: preference.id, url: preference.init_point, expiresAt: request.expiresAt }
}

async function getPreferenceStatus(sendRequest: SendMercadoPagoRequest, preferenceId: string): Promise<CheckoutStatus> {
  const response = await sendRequest(`/checkout/preferences/${preferenceId}`)
  return response.isSuccess ? 'open' : 'closed'
}

async function expirePreference(sendRequest: SendMercadoPagoRequest, preferenceId: string, expiresAt: Date): Promise<void> {
  const path = `/checkout/preferences/${preferenceId}`
  const response = await sendRequest(path)
  if (response.status === 404) {
    return
  }
  // The API description requires `items` in an update too.
  const { items } = requireMercadoPagoBody(response, preferenceItemsSchema)
  const body = { items, expires: true, expiration_date_to: formatTimestamp(expiresAt) }
  requireMercadoPagoBody(await sendRequest(path, { method: 'PUT', body }), z.unknown())
}

export function createMercadoPagoProvider(sendRequest: SendMercadoPagoRequest, webhookSecret: string | undefined): PaymentProvider {
  return {
    // Each preference names its own notification URL, so there is no webhook to register.
    connectAccount: currency => getCollectorId(sendRequest, currency),
    createCheckout: request => createPreference(sendRequest, request),
    getCheckoutStatus: preferenceId => getPreferenceStatus(sendRequest, preferenceId),
    // Checkout Pro captures a payment by itself.
    captureCheckout: async () => 'accepted',
    closeCheckout: (preferenceId, closedAt) => expirePreference(sendRequest, preferenceId, closedAt),
    listPayments: query => listMercadoPagoPayments(sendRequest, query),
    readNotification: (request, collectorId) => readMercadoPagoNotification(sendRequest, request, { collectorId, webhookSecret }),
  }
}
