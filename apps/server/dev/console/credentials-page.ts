import { html } from 'hono/html'

import type { Markup } from '../../src/http/page-layout.ts'
import { TEST_LOGINS, UNUSED_WHATSAPP_ACCOUNT } from '../fixtures.ts'
import { DEV_PAYMENT_CREDENTIALS } from '../payment-fakes.ts'
import { renderConsolePage } from './console-layout.ts'

function renderSection(title: string, values: Record<string, string>): Markup {
  const rows = Object.entries(values).map(([label, value]) => html`<tr><td class="muted">${label}</td><td><code>${value}</code></td></tr>`)
  return html`<h2>${title}</h2><table>${rows}</table>`
}

export function renderCredentialsPage(): Markup {
  const sections = [
    renderSection('Test logins', {
      'Owner': TEST_LOGINS.demoOwner,
      'Agent': TEST_LOGINS.demoAgent,
      'Owner of an empty business': TEST_LOGINS.emptyOwner,
    }),
    renderSection('A WhatsApp number to connect', {
      'Phone number ID': UNUSED_WHATSAPP_ACCOUNT.externalAccountId,
      'Business account ID': UNUSED_WHATSAPP_ACCOUNT.businessAccountId,
      'Access token': UNUSED_WHATSAPP_ACCOUNT.accessToken,
      'App secret': UNUSED_WHATSAPP_ACCOUNT.appSecret,
    }),
    renderSection('PayPal', {
      'Client ID': DEV_PAYMENT_CREDENTIALS.paypal.clientId,
      'Secret key': DEV_PAYMENT_CREDENTIALS.paypal.clientSecret,
    }),
    renderSection('Mercado Pago, for MXN', {
      'Access token': DEV_PAYMENT_CREDENTIALS.mercadopago.accessToken,
      'Webhook secret': DEV_PAYMENT_CREDENTIALS.mercadopago.webhookSecret,
    }),
  ]
  return renderConsolePage('Credentials', html`${sections}`)
}
