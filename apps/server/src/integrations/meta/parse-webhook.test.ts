import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { buildDirectMessageWebhook, buildEchoWebhook, buildMessagingWebhook } from '../../../test/fakes/meta/messenger-webhooks.ts'
import {
  buildBusinessAppEchoWebhook,
  buildMessageWebhook,
  buildStatusWebhook,
  buildTextWebhook,
  buildWhatsAppWebhook,
} from '../../../test/fakes/meta/whatsapp-webhooks.ts'
import { parseWebhook } from './parse-webhook.ts'

const RUN_OPTIONS = { seed: 1, numRuns: 3000 }
const channel = { externalAccountId: '800', businessAccountId: '700' }
const whatsAppOptions = { channel, id: 'wamid.1', sentAt: new Date('2027-01-01') }
const pageOptions = { ...whatsAppOptions, channel: { ...channel, kind: 'messenger' } }

const VALID_WEBHOOKS = [
  ...Object.entries({
    text: { body: 'Hola' },
    image: { id: '1', caption: 'Photo' },
    location: { latitude: 19.4, longitude: -99.1, name: 'Clinic' },
    contacts: [{ name: { formatted_name: 'Ana' }, phones: [{ phone: '+525555550101' }] }],
    interactive: { type: 'button_reply', button_reply: { id: 'confirm', title: 'Confirm' } },
    order: { product_items: [{ product_retailer_id: 'tea', quantity: 1, item_price: 50, currency: 'MXN' }] },
    reaction: { message_id: 'wamid.0', emoji: '👍' },
  }).map(([type, content]) => buildMessageWebhook(whatsAppOptions, { type, [type]: content })),
  buildStatusWebhook({ ...whatsAppOptions, status: 'failed', graphCode: 131026 }),
  buildBusinessAppEchoWebhook(whatsAppOptions, 'Hola'),
  buildWhatsAppWebhook(channel, { message_template_id: 1, event: 'REJECTED', reason: 'SCAM' }, 'message_template_status_update'),
  buildDirectMessageWebhook(pageOptions, { text: 'Hola', attachments: [{ type: 'image', payload: { url: 'https://cdn.example.test/1' } }] }),
  buildEchoWebhook(pageOptions, { text: 'Hola' }),
  buildMessagingWebhook(pageOptions, { delivery: { watermark: 1, mids: ['mid.1'] } }),
]

function listFieldPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : []
  return entries.flatMap(([key, child]) => [[key], ...listFieldPaths(child).map(path => [key, ...path])])
}

function replaceField(webhook, path, value) {
  const copy = structuredClone(webhook)
  const parent = path.slice(0, -1).reduce((node, key) => node[key], copy)
  parent[path.at(-1)] = value
  return copy
}

// JavaScript cannot convert an object whose `toString` is not a function, and `constructor` is a key of every object.
const fieldValueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom({ toString: 1 }, 'constructor', '__proto__', 1e308, 'a\0b', '\uD800'))
const corruptWebhookArbitrary = fc.constantFrom(...VALID_WEBHOOKS).chain(webhook => fc
  .tuple(fc.constantFrom(...listFieldPaths(webhook)), fieldValueArbitrary)
  .map(([path, value]) => replaceField(webhook, path, value)))

describe('parseWebhook', () => {
  it('returns only storable text, whatever value one field has', () => {
    fc.assert(fc.property(corruptWebhookArbitrary, (webhook) => {
      expect(JSON.stringify(parseWebhook(webhook))).not.toMatch(/\\u0000|\\ud800/)
    }), RUN_OPTIONS)
  })

  it('keeps a valid entry that follows any other value', () => {
    fc.assert(fc.property(fc.constantFrom(...VALID_WEBHOOKS), fieldValueArbitrary, (webhook, value) => {
      expect(parseWebhook({ ...webhook, entry: [value, ...webhook.entry] })).toEqual(parseWebhook(webhook))
    }), { seed: 1 })
  })

  it.each([
    ['WhatsApp', text => buildTextWebhook({ ...whatsAppOptions, text })],
    ['Messenger', text => buildDirectMessageWebhook(pageOptions, { text })],
  ])('returns any %s text unchanged', (_channelName, buildWebhook) => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (text) => {
      expect(parseWebhook(buildWebhook(text))).toMatchObject([{ content: { text } }])
    }), { seed: 1 })
  })
})
