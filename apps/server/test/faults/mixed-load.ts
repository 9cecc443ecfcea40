import { randomUUID } from 'node:crypto'

import { createApiClient } from '../api-client.ts'
import { buildCampaignFields } from '../factories/campaigns.ts'
import { createItem } from '../factories/catalog.ts'
import { createConnectedBusiness } from '../factories/channels.ts'
import { listConversations } from '../factories/conversations.ts'
import { createCustomer } from '../factories/customers.ts'
import { connectPaymentProviders, deliverNotification, getLink } from '../factories/payments.ts'
import { createApprovedTemplate } from '../factories/templates.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import { buildTextWebhook } from '../fakes/meta/whatsapp-webhooks.ts'
import type { Cluster } from './cluster.ts'

const CUSTOMER_COUNT = 20
const HUMAN_MODE_CUSTOMER_COUNT = 5
const CUSTOMER_TEXTS = ['Hello', 'I would like some tea', 'Green, please']

/** A business with 20 tagged customers, an approved template, and an item that costs 50 and has a stock of 100. */
export async function createShop({ server }: Cluster) {
  const connectedBusiness = await createConnectedBusiness(server, { plan: 'pro' })
  const { owner } = connectedBusiness
  await connectPaymentProviders(server, owner)
  const phones = Array.from({ length: CUSTOMER_COUNT }, (_, index) => `+${525555550100 + index}`)
  return {
    ...connectedBusiness,
    customers: await Promise.all(phones.map(phone => createCustomer(owner, { phone, tags: ['vip'] }))),
    item: await createItem(owner, { price: '50', stock: 100 }),
    template: await createApprovedTemplate(server, connectedBusiness),
  }
}

async function postAsOwner(cluster: Cluster, { owner }, path: string, body: object) {
  const response = await cluster.sendWithRetry(target => createApiClient(target, owner.token).post(path, body))
  return response.body
}

/** Delivers each webhook twice, as Meta can. */
async function sendCustomerMessages(cluster: Cluster, { channel }, customer): Promise<void> {
  for (const text of CUSTOMER_TEXTS) {
    const webhook = buildTextWebhook({ channel, from: customer.phone.slice(1), text })
    await Promise.all([webhook, webhook].map(payload => cluster.sendWithRetry(target => postWebhook(target, payload))))
  }
}

async function sendOwnerReply(cluster: Cluster, shop, customer): Promise<void> {
  const [conversation] = await listConversations(shop.owner, `customerId=${customer.id}`)
  await postAsOwner(cluster, shop, `/api/conversations/${conversation.id}/messages`, { text: 'Ana here', clientMessageId: randomUUID() })
}

async function placePaidOrder(cluster: Cluster, shop, customer): Promise<void> {
  const { server } = cluster
  const lines = [{ itemId: shop.item.id, qty: 2 }]
  const order = await postAsOwner(cluster, shop, '/api/orders', { customerId: customer.id, lines, provider: 'mercadopago', idempotencyKey: randomUUID() })
  const link = await getLink(shop.owner, { id: order.paymentLinkId })
  server.mercadopago.payCheckout(link.externalId, 'paid')
  const notifications = server.mercadopago.takeNotifications()
  const duplicatedNotifications = [...notifications, ...notifications]
  await Promise.all(duplicatedNotifications.map(notification => cluster.sendWithRetry(({ url }) => deliverNotification({ ...server, url }, notification))))
}

/**
 * Concurrently, each customer writes three messages, gets a campaign and pays for an order of two units.
 * The owner answers five of them, and the assistant the others. Resolves when every request is acknowledged.
 */
export async function runMixedLoad(cluster: Cluster, shop): Promise<void> {
  await Promise.all([
    postAsOwner(cluster, shop, '/api/campaigns', { ...buildCampaignFields(shop.template), idempotencyKey: randomUUID() }),
    ...shop.customers.map(async (customer, index) => {
      await sendCustomerMessages(cluster, shop, customer)
      if (index < HUMAN_MODE_CUSTOMER_COUNT) {
        await sendOwnerReply(cluster, shop, customer)
      }
      await placePaidOrder(cluster, shop, customer)
    }),
  ])
}
