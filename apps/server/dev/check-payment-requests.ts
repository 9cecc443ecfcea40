// Usage: npm run check:payment-requests -- <directory>
// Validates the request bodies of the payment adapters against the providers' OpenAPI files in <directory>.
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { Ajv } from 'ajv'
import addFormats from 'ajv-formats'
import { addHours } from 'date-fns/addHours'

import { createPaymentProviderFactory } from '../src/integrations/payments/payment-provider-factory.ts'
import type { FakePaymentProvider, RecordedRequest } from '../test/fakes/payments/fake-provider.ts'
import { startFakeMercadoPagoServer } from '../test/fakes/payments/mercadopago-server.ts'
import { startFakePayPalServer } from '../test/fakes/payments/paypal-server.ts'

const FILE_NAMES = ['mercadopago_spec3.json', 'paypal_checkout_orders_v2.json', 'paypal_notifications_webhooks_v1.json']
const WEBHOOK_URL = 'https://recado.test/webhooks/payments'

/** Calls every method of the real adapter, and returns the requests that the fake received. */
async function recordAdapterRequests(fake: FakePaymentProvider): Promise<RecordedRequest[]> {
  const createProvider = createPaymentProviderFactory({ MERCADOPAGO_API_URL: fake.url, PAYPAL_API_URL: fake.url, PAYPAL_SANDBOX_API_URL: fake.url })
  const adapter = createProvider(fake.addAccount('check', 'MXN'))
  const recipientId = await adapter.connectAccount('MXN', WEBHOOK_URL)
  const checkout = await adapter.createCheckout({
    reference: randomUUID(),
    amount: '800.50',
    currency: 'MXN',
    description: 'Consulta en línea',
    merchantName: 'Nutrición Vital',
    createdAt: new Date(),
    expiresAt: addHours(new Date(), 24),
    returnUrl: 'https://recado.test/pay/token/return',
    cancelUrl: 'https://recado.test/pay/token/status',
    webhookUrl: WEBHOOK_URL,
  })
  fake.payCheckout(checkout.id, 'paid')
  for (const { url, headers, body } of fake.takeNotifications()) {
    await adapter.readNotification(new Request(url, { method: 'POST', headers, body }), recipientId)
  }
  await adapter.captureCheckout(checkout.id)
  await adapter.closeCheckout(checkout.id, new Date())
  await fake.stop()
  return fake.requests
}

const [directory] = process.argv.slice(2)
if (!directory) {
  console.error(`Pass the directory that holds ${FILE_NAMES.join(', ')}.`)
  process.exit(2)
}
const documents = await Promise.all(FILE_NAMES.map(async fileName => JSON.parse(await readFile(path.join(directory, fileName), 'utf8'))))

// The files use vendor keywords and formats, and patterns that are invalid in Unicode mode.
const ajv = addFormats.default(new Ajv({ strict: false, logger: false, allErrors: true, unicodeRegExp: false }))

function validateRequest(request: RecordedRequest): string | null {
  for (const { paths, components } of documents) {
    const template = Object.keys(paths).find(candidate => new RegExp(`^${candidate.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(request.path))
    if (template) {
      const { schema } = paths[template][request.method.toLowerCase()].requestBody.content['application/json']
      return ajv.validate({ ...schema, components }, request.body) ? null : ajv.errorsText()
    }
  }
  return 'no OpenAPI file describes this path'
}

for (const startFake of [startFakeMercadoPagoServer, startFakePayPalServer]) {
  for (const request of await recordAdapterRequests(await startFake())) {
    const validationError = validateRequest(request)
    console.log(`${request.method} ${request.path}: ${validationError ?? 'valid'}`)
    if (validationError) {
      process.exitCode = 1
    }
  }
}
