import type { Item, ItemInput } from '@recado/contracts/catalog'
import type { Order, OrderInput } from '@recado/contracts/orders'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import { buildImageBytes, buildUploadForm } from './media.ts'

export async function createItem(owner: ApiClient, overrides: Partial<ItemInput> = {}): Promise<Item> {
  return requireSuccess(owner.post('/api/items', { name: 'Green tea', price: '50', ...overrides }))
}

export async function getItem(member: ApiClient, item: { id: string }): Promise<Item> {
  return requireSuccess(member.get(`/api/items/${item.id}`))
}

/** Returns the image key. */
export async function uploadItemImage(owner: ApiClient, bytes?: Uint8Array): Promise<string> {
  const { imageKey } = await requireSuccess(owner.post('/api/item-images', buildUploadForm(bytes ?? await buildImageBytes(), 'item.jpg')))
  return imageKey
}

/** By default the order has one unit of `item`. */
export async function createOrder(owner: ApiClient, customer: { id: string }, item: { id: string }, overrides: Partial<OrderInput> = {}): Promise<Order> {
  return requireSuccess(owner.post('/api/orders', { customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }], ...overrides }))
}

export async function getOrder(member: ApiClient, order: { id: string }): Promise<Order> {
  return requireSuccess(member.get(`/api/orders/${order.id}`))
}
