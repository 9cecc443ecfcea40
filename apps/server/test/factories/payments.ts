import { randomUUID } from 'node:crypto'

import type { Business } from '@recado/contracts/businesses'
import type { Customer } from '@recado/contracts/customers'
import { listProvidersForCurrency, PAYMENT_PROVIDER_KINDS } from '@recado/contracts/payment-providers'
import type { PaymentLink, PaymentLinkInput, PaymentTransaction } from '@recado/contracts/payments'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import type { AttemptOutcome, FakeNotification, PaymentOverrides } from '../fakes/payments/fake-provider.ts'
import { postNotification } from '../fakes/payments/fake-provider.ts'
import type { TestServer } from '../test-server.ts'
import type { BusinessOptions, TestUser } from './businesses.ts'
import { createBusiness } from './businesses.ts'
import { createCustomer } from './customers.ts'

/** A link whose checkout exists on the fake provider. */
export type TestLink = PaymentLink & { externalId: string }

interface Merchant {
  owner: TestUser
  business: Business
  customer: Customer
}

/** Connects every provider that can charge the business currency. */
export async function connectPaymentProviders(server: TestServer, owner: ApiClient): Promise<void> {
  const { business } = await requireSuccess(owner.get('/api/me'))
  for (const provider of listProvidersForCurrency(business.currency)) {
    await requireSuccess(owner.post('/api/payment-providers', server[provider].addAccount(randomUUID(), business.currency)))
  }
}

/** A business with connected payment providers and one customer, who has no conversation. */
export async function createMerchant(server: TestServer, options?: BusinessOptions): Promise<Merchant> {
  const { owner, business } = await createBusiness(server, options)
  await connectPaymentProviders(server, owner)
  return { owner, business, customer: await createCustomer(owner) }
}

export async function createLink(member: ApiClient, customer: { id: string }, overrides: Partial<PaymentLinkInput> = {}): Promise<TestLink> {
  return requireSuccess(member.post('/api/payment-links', { customerId: customer.id, amount: '50', description: 'Consultation', ...overrides }))
}

export async function getLink(member: ApiClient, link: { id: string | null }): Promise<TestLink> {
  return requireSuccess(member.get(`/api/payment-links/${link.id}`))
}

/** Oldest first. */
export async function listTransactions(owner: ApiClient, customer: { id: string }): Promise<PaymentTransaction[]> {
  const { items } = await requireSuccess(owner.get(`/api/transactions?customerId=${customer.id}&limit=100`))
  return items.toReversed()
}

/** The test server does not listen on its PUBLIC_URL. */
function getLocalUrl(server: TestServer, publicUrl: string): string {
  return publicUrl.replace(server.context.config.PUBLIC_URL, server.url)
}

/** Opens the customer's address without following its redirect. */
export function openShareUrl(server: TestServer, link: PaymentLink, pathSuffix = ''): Promise<Response> {
  return fetch(getLocalUrl(server, link.shareUrl) + pathSuffix, { redirect: 'manual' })
}

export function deliverNotification(server: TestServer, notification: FakeNotification): Promise<Response> {
  return postNotification({ ...notification, url: getLocalUrl(server, notification.url) })
}

/**
 * Runs queued captures and delivers the providers' notifications until none is left. Returns the delivered ones.
 * It does not wait for a PayPal capture that a real job worker has taken, so with `shouldRunJobs` pay with Mercado Pago.
 */
export async function deliverPaymentNotifications(server: TestServer): Promise<FakeNotification[]> {
  await server.runJobs('capture-payment')
  const notifications = PAYMENT_PROVIDER_KINDS.flatMap(provider => server[provider].takeNotifications())
  for (const notification of notifications) {
    const response = await deliverNotification(server, notification)
    if (!response.ok) {
      throw new Error(`The payment webhook failed with HTTP status ${response.status}: ${await response.text()}`)
    }
  }
  return notifications.length > 0 ? [...notifications, ...await deliverPaymentNotifications(server)] : []
}

/** Acts as the customer on the provider's page, and delivers the resulting notifications. */
export async function payLink(server: TestServer, link: TestLink, outcome: AttemptOutcome = 'paid', overrides?: PaymentOverrides): Promise<FakeNotification[]> {
  server[link.provider].payCheckout(link.externalId, outcome, overrides)
  return deliverPaymentNotifications(server)
}

/** Moves the clock past the lifetime of every link and runs the expiry job. */
export async function expireLinks(server: TestServer): Promise<void> {
  server.clock.advanceTime({ hours: 24, minutes: 1 })
  await server.runRecurringJob('expire-payment-links')
}

/** A link for 50 MXN. */
export async function createOpenLink(server: TestServer, provider: PaymentLink['provider']): Promise<Merchant & { link: TestLink }> {
  const merchant = await createMerchant(server)
  return { ...merchant, link: await createLink(merchant.owner, merchant.customer, { provider }) }
}

/** Completes the payment at the provider. Returns the notifications so far, of which only PayPal's approval was delivered. */
export async function payWithoutNotifying(server: TestServer, link: TestLink): Promise<FakeNotification[]> {
  const fake = server[link.provider]
  fake.payCheckout(link.externalId, 'paid')
  const notifications = fake.takeNotifications()
  if (link.provider === 'paypal' && notifications[0]) {
    await deliverNotification(server, notifications[0])
    await server.runJobs('capture-payment')
  }
  return [...notifications, ...fake.takeNotifications()]
}
