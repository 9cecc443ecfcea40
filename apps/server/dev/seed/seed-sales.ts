import type { Item } from '@recado/contracts/catalog'
import type { Customer } from '@recado/contracts/customers'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { subMinutes } from 'date-fns/subMinutes'

import type { ApiClient } from '../../test/api-client.ts'
import { requireSuccess } from '../../test/api-client.ts'
import { createOrder } from '../../test/factories/catalog.ts'
import { createCustomer } from '../../test/factories/customers.ts'
import { createLink, deliverPaymentNotifications, getLink, payLink } from '../../test/factories/payments.ts'
import type { TestServer } from '../../test/test-server.ts'
import { DEV_PAYMENT_CREDENTIALS } from '../payment-fakes.ts'
import { seedCatalog } from './seed-catalog.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

type SampleSale = [ageDays: number, itemName: string, outcome: 'paid' | 'paidTwice' | 'unpaid' | 'withoutLink' | 'refunded']

interface SampleBuyer {
  displayName: string
  /** A buyer who also has a sample conversation is matched to it by this number. */
  phone: string
  provider: PaymentProviderKind
  sales: SampleSale[]
}

const SAMPLE_BUYERS: SampleBuyer[] = [
  {
    displayName: 'Teo Vidal',
    phone: '55 5555 0101',
    provider: 'mercadopago',
    sales: [[20.2, 'Omega-3', 'paid'], [5.1, 'Online consultation', 'paid'], [0.3, 'First visit', 'unpaid']],
  },
  {
    displayName: 'Paula Neri',
    phone: '55 5555 0102',
    provider: 'mercadopago',
    sales: [[34.1, 'First visit', 'paid'], [13.2, 'Follow-up', 'paid'], [2.2, 'Plant protein', 'paid']],
  },
  {
    displayName: 'Marta Ríos',
    phone: '55 5555 0105',
    provider: 'paypal',
    sales: [[26.9, 'First visit', 'paid'], [9.1, 'Online consultation', 'refunded'], [3.1, 'Follow-up', 'paid']],
  },
  {
    displayName: 'Camila Duarte',
    phone: '55 5555 0141',
    provider: 'mercadopago',
    sales: [[17.1, 'First visit', 'paid'], [5.9, 'Matcha', 'paid'], [1.1, 'Online consultation', 'paidTwice'], [0.4, 'Plant protein', 'withoutLink']],
  },
  {
    displayName: 'Andrés Molina',
    phone: '55 5555 0142',
    provider: 'paypal',
    sales: [[41.2, 'Online consultation', 'paid'], [11.1, 'Online consultation', 'paid'], [4.2, 'Chía', 'unpaid'], [0.9, 'Omega-3', 'paid']],
  },
  {
    displayName: 'Renata Cruz',
    phone: '55 5555 0143',
    provider: 'mercadopago',
    sales: [[23.1, 'Plant protein', 'paid'], [7.9, 'First visit', 'paid'], [2.9, 'Online consultation', 'unpaid'], [0.1, 'Follow-up', 'paid']],
  },
]

async function findItem(owner: ApiClient, search: string): Promise<Item> {
  const { items: [item] } = await requireSuccess(owner.get(`/api/items?search=${search}`))
  return item
}

/** A product is sold through an order, and a service through a plain link. */
async function seedSale(
  server: TestServer,
  owner: ApiClient,
  customer: Customer,
  provider: PaymentProviderKind,
  [ageDays, itemName, outcome]: SampleSale,
): Promise<void> {
  server.clock.setTime(subMinutes(new Date(), ageDays * 24 * 60))
  const item = await findItem(owner, itemName)
  if (outcome === 'withoutLink') {
    await createOrder(owner, customer, item)
    return
  }
  const order = item.kind === 'product' ? await createOrder(owner, customer, item, { provider }) : null
  const link = order
    ? await getLink(owner, { id: order.paymentLinkId })
    : await createLink(owner, customer, { provider, amount: item.price, description: item.name })
  if (outcome === 'unpaid') {
    return
  }
  server.clock.advanceTime({ minutes: 12 })
  await payLink(server, link)
  if (outcome === 'paidTwice') {
    await payLink(server, link)
  }
  if (outcome === 'refunded') {
    server[provider].reversePayment(link.externalId, 'refund')
    await deliverPaymentNotifications(server)
  }
  if (order && ageDays > 3) {
    await requireSuccess(owner.patch(`/api/orders/${order.id}`, { status: 'fulfilled' }))
  }
}

/** Runs before any conversation or approved template exists, so that receipts of past weeks do not appear in today's chats. */
export async function seedSalesHistory(server: TestServer, { owner }: DemoBusiness): Promise<void> {
  await seedCatalog(owner)
  for (const credentials of Object.values(DEV_PAYMENT_CREDENTIALS)) {
    await requireSuccess(owner.post('/api/payment-providers', credentials))
  }
  const purchasesByBuyer = await Promise.all(SAMPLE_BUYERS.map(async ({ displayName, phone, provider, sales }) => {
    const customer = await createCustomer(owner, { displayName, phone })
    return sales.map(sale => ({ customer, provider, sale, ageDays: sale[0] }))
  }))
  for (const { customer, provider, sale } of purchasesByBuyer.flat().sort((first, second) => second.ageDays - first.ageDays)) {
    await seedSale(server, owner, customer, provider, sale)
  }
  server.clock.resetState()
  await server.runRecurringJob('expire-payment-links')
  await server.runJobs()
}

/** Adds a paid link and an unpaid order to one sample conversation. */
export async function seedChatSales(server: TestServer, { owner }: DemoBusiness): Promise<void> {
  const { items: [{ id: conversationId, customer }] } = await requireSuccess(owner.get('/api/conversations?search=Paula Neri'))
  server.clock.setTime(subMinutes(new Date(), 5 * 60))
  await payLink(server, await createLink(owner, customer, { conversationId, provider: 'mercadopago', amount: '600', description: 'Follow-up visit' }))

  server.clock.advanceTime({ minutes: 20 })
  const [tea, seeds] = await Promise.all([findItem(owner, 'Matcha'), findItem(owner, 'Chía')])
  await createOrder(owner, customer, tea, { conversationId, provider: 'paypal', lines: [{ itemId: tea.id, qty: 1 }, { itemId: seeds.id, qty: 2 }] })
  await server.runJobs()
  server.clock.resetState()
}
