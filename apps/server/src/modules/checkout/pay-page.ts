import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { BusinessRow, PaymentLinkRow } from '@recado/db/schema'
import { html } from 'hono/html'

import type { Markup } from '../../http/page-layout.ts'
import { renderPage } from '../../http/page-layout.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { formatPrice } from '../businesses/format-price.ts'
import { isLinkOpen } from '../payments/payment-links.ts'

const REFRESH_INTERVAL_MS = 3000

const PAGE_STATES = {
  unpaid: { tone: 'warning', canPay: true, shouldRefresh: false },
  declined: { tone: 'danger', canPay: true, shouldRefresh: false },
  unavailable: { tone: 'warning', canPay: true, shouldRefresh: false },
  returned: { tone: 'warning', canPay: false, shouldRefresh: true },
  processing: { tone: 'warning', canPay: false, shouldRefresh: true },
  paid: { tone: 'success', canPay: false, shouldRefresh: false },
  expired: { tone: 'warning', canPay: false, shouldRefresh: false },
  cancelled: { tone: 'warning', canPay: false, shouldRefresh: false },
  failed: { tone: 'danger', canPay: false, shouldRefresh: false },
}
export type PayPageState = keyof typeof PAGE_STATES

/** `hasReturned` means that the provider sent the customer back as having paid, which proves nothing. */
export function getPayPageState(link: PaymentLinkRow, now: Date, hasReturned: boolean): PayPageState {
  if (link.status !== 'created') {
    return link.status
  }
  if (link.processingId) {
    return 'processing'
  }
  if (!isLinkOpen(link, now)) {
    return 'expired'
  }
  // A declined attempt clears `checkoutExpiresAt` until the next one starts.
  if (!link.checkoutExpiresAt) {
    return 'declined'
  }
  return hasReturned ? 'returned' : 'unpaid'
}

export function renderPayPage(business: BusinessRow, link: PaymentLinkRow, state: PayPageState): Markup {
  const { locale } = business
  const { tone, canPay, shouldRefresh } = PAGE_STATES[state]
  const values = { businessName: business.name, providerName: PAYMENT_PROVIDERS[link.provider].name }
  const getText = (key: string): string => translateText(locale, `checkout:${key}`, values)
  return renderPage({
    locale,
    title: `${link.description} · ${business.name}`,
    body: html`
      <p class="status ${tone}" role="status">${getText(`${state}.label`)}</p>
      <h1>${formatPrice(business, link.amount, link.currency)}</h1>
      <p><strong>${link.description}</strong><br><span class="muted">${business.name}</span></p>
      <p>${getText(`${state}.message`)}</p>
      ${canPay && html`<a class="button" href="/pay/${link.token}">${getText('pay')}</a>`}
      ${state === 'returned' && html`<p class="muted"><a href="/pay/${link.token}">${getText('resume')}</a></p>`}
      ${shouldRefresh && html`<script>setTimeout(() => location.reload(), ${REFRESH_INTERVAL_MS})</script>`}`,
  })
}
