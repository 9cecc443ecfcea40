import { z } from 'zod'

import type { ReplyDraft, ReplyRequest } from '../../src/integrations/ai/responder.ts'
import type { CatalogItem } from './tool-results.ts'
import { creationSchema, getPaymentUrl, runTool, sourceSchema } from './tool-results.ts'

function buildOrderInput(item: CatalogItem, text: string): object {
  return { lines: [{ itemId: item.recordId, qty: Number(text.match(/(?:^| )([1-9]\d?) /)?.[1] ?? 1) }] }
}

export async function offerOrder(request: ReplyRequest, item: CatalogItem, text: string): Promise<ReplyDraft> {
  const { quote } = await runTool(request, 'calculateOrderTotal', buildOrderInput(item, text), z.object({ quote: sourceSchema }))
  return { text: `${quote.text}\nShall I place this order?`, citedSourceIds: [item.id] }
}

export async function placeOrder(request: ReplyRequest, item: CatalogItem, proposal: string): Promise<ReplyDraft> {
  const url = getPaymentUrl(await runTool(request, 'createOrder', buildOrderInput(item, proposal), creationSchema))
  return { text: url ? `Your order is in. Pay here to confirm: ${url}` : 'Your order is in.', citedSourceIds: [] }
}

export async function showItem(request: ReplyRequest, item: CatalogItem): Promise<ReplyDraft> {
  await runTool(request, 'sendItemImage', { itemId: item.recordId }, z.unknown())
  return { text: item.text, citedSourceIds: [item.id] }
}

export async function reportPayment(request: ReplyRequest): Promise<ReplyDraft> {
  const { links: [link] } = await runTool(request, 'getPaymentStatus', {}, z.object({ links: z.array(sourceSchema.extend({ isPaid: z.boolean() })) }))
  return { text: link?.isPaid ? 'Yes, your payment has arrived. Thank you!' : 'I don’t see your payment yet.', citedSourceIds: link ? [link.id] : [] }
}
