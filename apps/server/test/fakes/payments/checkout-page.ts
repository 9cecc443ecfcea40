import { Hono } from 'hono'
import { html } from 'hono/html'
import { z } from 'zod'

import type { Markup } from '../../../src/http/page-layout.ts'
import { renderPage } from '../../../src/http/page-layout.ts'
import type { AttemptOutcome, FakeCheckout, FakePaymentProvider } from './fake-provider.ts'
import { ATTEMPT_OUTCOMES } from './fake-provider.ts'

const OUTCOME_LABELS: Record<AttemptOutcome, string> = {
  paid: 'The payment succeeds',
  declined: 'The card is declined',
  pending: 'The payment is held for review',
  failed: 'The payment is denied',
  expired: 'The checkout expires',
}

function renderForm(checkout: FakeCheckout): Markup {
  return html`
    <h1>${checkout.amount} ${checkout.currency}</h1>
    <p>${checkout.description}</p>
    <form method="post">
      <label for="outcome">Outcome</label>
      <select id="outcome" name="outcome">${ATTEMPT_OUTCOMES.map(outcome => html`<option value="${outcome}">${OUTCOME_LABELS[outcome]}</option>`)}</select>
      <button>Pay</button>
    </form>
    <p class="muted"><a href="${checkout.cancelUrl}">Cancel and return</a></p>`
}

/** The page at a checkout's approval URL. */
export function createCheckoutPage(providerName: string, provider: Pick<FakePaymentProvider, 'checkouts' | 'payCheckout'>): Hono {
  function renderCheckoutPage(content: Markup): Markup {
    return renderPage({ locale: 'en', title: providerName, body: html`<p class="status warning">${providerName} stand-in. No money moves.</p>${content}` })
  }

  return new Hono().on(['GET', 'POST'], '/approve/:checkoutId', async (c) => {
    const checkout = provider.checkouts.find(({ id }) => id === c.req.param('checkoutId'))
    if (!checkout || checkout.isExpired) {
      return c.html(renderCheckoutPage(html`<h1>This checkout has expired</h1>`), 404)
    }
    if (c.req.method === 'GET') {
      return c.html(renderCheckoutPage(renderForm(checkout)))
    }
    const { outcome } = z.object({ outcome: z.enum(ATTEMPT_OUTCOMES) }).parse(await c.req.parseBody())
    provider.payCheckout(checkout.id, outcome)
    return c.redirect(outcome === 'paid' || outcome === 'pending' ? checkout.returnUrl : checkout.cancelUrl, 303)
  })
}
