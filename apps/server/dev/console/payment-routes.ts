import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { PaymentLinkRow } from '@recado/db/schema'
import { customers, paymentLinks } from '@recado/db/schema'
import { desc, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { html } from 'hono/html'

import type { Markup } from '../../src/http/page-layout.ts'
import type { ServerContext } from '../../src/infrastructure/context.ts'
import { expireLinks } from '../../src/modules/checkout/expire-links.ts'
import { findLinkByToken } from '../../src/modules/payments/payment-links.ts'
import { saveLinkChanges } from '../../src/modules/payments/update-link.ts'
import type { FakeServices } from '../../test/fakes/fake-services.ts'
import { renderConsolePage } from './console-layout.ts'

const MAX_LINK_COUNT = 30

type ActionsByLabel = Record<string, () => unknown>

function listActions(context: ServerContext, fakes: FakeServices, link: PaymentLinkRow): ActionsByLabel {
  const fake = fakes[link.provider]
  // The fake has no record of a checkout from before the last restart.
  const checkoutId = fake.checkouts.find(({ id }) => id === link.externalId)?.id
  if (checkoutId && link.processingId) {
    return { 'Pass the review': () => fake.settlePayment(checkoutId, 'paid'), 'Deny': () => fake.settlePayment(checkoutId, 'failed') }
  }
  if (checkoutId && link.status === 'paid' && link.refundedAmount !== link.amount) {
    return { 'Refund': () => fake.reversePayment(checkoutId, 'refund'), 'Charge back': () => fake.reversePayment(checkoutId, 'chargeback') }
  }
  if (link.status === 'created') {
    return { 'Expire now': () => saveLinkChanges(context, link, { expiresAt: context.clock.now(), processingId: null }).then(() => expireLinks(context)) }
  }
  return {}
}

function renderLink(link: PaymentLinkRow, customerName: string, actionLabels: string[]): Markup {
  return html`
    <h2>${link.description} · ${link.amount} ${link.currency}</h2>
    <div class="muted">${customerName} · ${PAYMENT_PROVIDERS[link.provider].name} · ${link.status}</div>
    <form class="fields" method="post" action="/dev/payments/${link.token}">
      ${link.status === 'created' && html`<a class="button" href="/pay/${link.token}" target="_blank">Open as the customer</a>`}
      ${actionLabels.map(label => html`<button name="action" value="${label}">${label}</button>`)}
    </form>`
}

export function createPaymentConsoleRoutes(context: ServerContext, fakes: FakeServices): Hono {
  const routes = new Hono()

  routes.get('/', async (c) => {
    const rows = await context.database
      .select({ link: paymentLinks, customerName: customers.displayName })
      .from(paymentLinks)
      .innerJoin(customers, eq(customers.id, paymentLinks.customerId))
      .orderBy(desc(paymentLinks.createdAt))
      .limit(MAX_LINK_COUNT)
    return c.html(renderConsolePage('Payments', html`
      <p class="muted">The latest payment links. Act as the customer or as the provider, and reload to see the result.</p>
      ${rows.map(({ link, customerName }) => renderLink(link, customerName, Object.keys(listActions(context, fakes, link))))}`))
  })

  routes.post('/:token', async (c) => {
    const link = await findLinkByToken(context, c.req.param('token'))
    const { action } = await c.req.parseBody()
    if (link) {
      await listActions(context, fakes, link)[String(action)]?.()
    }
    return c.redirect('/dev/payments', 303)
  })

  return routes
}
