import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import { html } from 'hono/html'

import type { Markup } from '../../src/http/page-layout.ts'
import { buildMercadoPagoCredentials } from '../../test/fakes/payments/mercadopago-server.ts'
import { TEST_LOGINS, UNUSED_ACCOUNTS } from '../fixtures.ts'
import { DEV_PAYMENT_CREDENTIALS, getMercadoPagoAccountName } from '../payment-fakes.ts'
import { renderConsolePage } from './console-layout.ts'

function renderSection(title: string, values: Record<string, string>): Markup {
  const rows = Object.entries(values).map(([label, value]) => html`<tr><td class="muted">${label}</td><td><code>${value}</code></td></tr>`)
  return html`<h2>${title}</h2><table>${rows}</table>`
}

export function renderCredentialsPage(): Markup {
  const { whatsapp, instagram, messenger } = UNUSED_ACCOUNTS
  const mercadoPagoTokens = PAYMENT_PROVIDERS.mercadopago.currencies.map(currency => [
    currency,
    buildMercadoPagoCredentials(getMercadoPagoAccountName(currency)).accessToken,
  ])
  const sections = [
    renderSection('Test logins', {
      'Owner': TEST_LOGINS.demoOwner,
      'Agent': TEST_LOGINS.demoAgent,
      'Owner of an empty business': TEST_LOGINS.emptyOwner,
    }),
    renderSection('A WhatsApp number to connect', {
      'Phone number ID': whatsapp.externalAccountId,
      'Business account ID': whatsapp.businessAccountId,
      'Access token': whatsapp.accessToken,
      'App secret': whatsapp.appSecret,
    }),
    renderSection('An Instagram account to connect', { 'Instagram account ID': instagram.externalAccountId, 'Access token': instagram.accessToken }),
    renderSection('A Messenger Page to connect', { 'Page ID': messenger.externalAccountId, 'Access token': messenger.accessToken }),
    renderSection('PayPal', {
      'Client ID': DEV_PAYMENT_CREDENTIALS.paypal.clientId,
      'Secret key': DEV_PAYMENT_CREDENTIALS.paypal.clientSecret,
    }),
    renderSection('Mercado Pago access tokens, by the currency of the business', Object.fromEntries(mercadoPagoTokens)),
  ]
  return renderConsolePage('Credentials', html`${sections}`)
}
