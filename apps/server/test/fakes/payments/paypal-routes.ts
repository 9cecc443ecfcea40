import { Hono } from 'hono'

import type { JsonBody } from '../../api-client.ts'
import type { PayPalAccount, PayPalOrder, PayPalState } from './paypal-state.ts'
import { generatePayPalId, saveCapture, serializeCapture, serializeOrder, signTransmission } from './paypal-state.ts'

type PayPalRoutes = Hono<{ Variables: { account: PayPalAccount } }>

function buildRefusal(issue: string): Response {
  return Response.json({ name: 'UNPROCESSABLE_ENTITY', details: [{ issue }] }, { status: 422 })
}

function buildNotFound(): Response {
  return Response.json({ name: 'RESOURCE_NOT_FOUND', details: [{ issue: 'INVALID_RESOURCE_ID' }] }, { status: 404 })
}

function captureOrder(state: PayPalState, order: PayPalOrder, requestId: string | undefined): Response {
  if (order.capture) {
    return requestId && requestId === order.capture.requestId ? Response.json(serializeOrder(order)) : buildRefusal('ORDER_ALREADY_CAPTURED')
  }
  const outcome = order.approval?.outcome
  if (!outcome || outcome === 'expired') {
    return buildRefusal('ORDER_NOT_APPROVED')
  }
  if (outcome === 'declined') {
    return buildRefusal('INSTRUMENT_DECLINED')
  }
  saveCapture(state, order, outcome, requestId)
  return Response.json(serializeOrder(order), { status: 201 })
}

function addAuthentication(routes: PayPalRoutes, state: PayPalState): void {
  routes.post('/v1/oauth2/token', (c) => {
    const account = state.accounts.find(({ clientId, clientSecret }) => c.req.header('Authorization') === `Basic ${btoa(`${clientId}:${clientSecret}`)}`)
    return account ? c.json({ access_token: account.accessToken, token_type: 'Bearer', expires_in: 32_400 }) : c.json({ error: 'invalid_client' }, 401)
  })
  routes.use(async (c, next) => {
    const account = state.accounts.find(({ accessToken }) => c.req.header('Authorization') === `Bearer ${accessToken}`)
    if (!account) {
      return c.json({ error: 'invalid_token' }, 401)
    }
    c.set('account', account)
    await next()
  })
}

function addWebhookRoutes(routes: PayPalRoutes): void {
  routes.get('/v1/notifications/webhooks', c => c.json({ webhooks: c.var.account.webhooks }))
  routes.post('/v1/notifications/webhooks', async (c) => {
    const webhook = { ...await c.req.json<JsonBody>(), id: generatePayPalId() }
    if (c.var.account.webhooks.some(({ url }) => url === webhook.url)) {
      return c.json({ name: 'WEBHOOK_URL_ALREADY_EXISTS' }, 400)
    }
    c.var.account.webhooks.push(webhook)
    return c.json(webhook, 201)
  })
  routes.post('/v1/notifications/verify-webhook-signature', async (c) => {
    const rawBody = await c.req.text()
    const body = JSON.parse(rawBody)
    const rawEvent = /"webhook_event":(.*)\}$/s.exec(rawBody)?.[1] ?? ''
    const isValid = body.transmission_sig === signTransmission(body.transmission_id, body.transmission_time, body.webhook_id, rawEvent)
    return c.json({ verification_status: isValid ? 'SUCCESS' : 'FAILURE' })
  })
}

function addOrderRoutes(routes: PayPalRoutes, state: PayPalState): void {
  function findOrder(account: PayPalAccount, orderId: string): PayPalOrder | undefined {
    return state.orders.find(order => order.account === account && order.id === orderId && !order.isExpired)
  }

  routes.post('/v2/checkout/orders', async (c) => {
    const { purchase_units: [unit], payment_source: { paypal: { experience_context: experience } } } = await c.req.json<JsonBody>()
    if (['HUF', 'JPY', 'TWD'].includes(unit.amount.currency_code) && unit.amount.value.includes('.')) {
      return buildRefusal('DECIMALS_NOT_SUPPORTED')
    }
    const order: PayPalOrder = {
      id: generatePayPalId(),
      account: c.var.account,
      reference: unit.custom_id,
      description: unit.description,
      amount: unit.amount.value,
      currency: unit.amount.currency_code,
      returnUrl: experience.return_url,
      cancelUrl: experience.cancel_url,
      isExpired: false,
    }
    state.orders.push(order)
    return c.json({ ...serializeOrder(order), links: [{ rel: 'payer-action', method: 'GET', href: `${state.url}/approve/${order.id}` }] })
  })
  routes.get('/v2/checkout/orders/:id', (c) => {
    const order = findOrder(c.var.account, c.req.param('id'))
    return order ? c.json(serializeOrder(order)) : buildNotFound()
  })
  routes.post('/v2/checkout/orders/:id/capture', (c) => {
    const order = findOrder(c.var.account, c.req.param('id'))
    return order ? captureOrder(state, order, c.req.header('PayPal-Request-Id')) : buildNotFound()
  })
  routes.get('/v2/payments/captures/:id', (c) => {
    const order = state.orders.find(({ account, capture }) => account === c.var.account && capture?.id === c.req.param('id'))
    return order ? c.json(serializeCapture(order)) : buildNotFound()
  })
}

export function createPayPalRoutes(state: PayPalState): PayPalRoutes {
  const routes: PayPalRoutes = new Hono()
  addAuthentication(routes, state)
  addWebhookRoutes(routes)
  addOrderRoutes(routes, state)
  return routes
}
