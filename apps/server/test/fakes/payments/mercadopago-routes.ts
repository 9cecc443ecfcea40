import { randomUUID } from 'node:crypto'

import { Hono } from 'hono'

import type { JsonBody } from '../../api-client.ts'
import type { FakeCheckout } from './fake-provider.ts'

const SITE_ID_BY_CURRENCY: Record<string, string> = { ARS: 'MLA', BRL: 'MLB', CLP: 'MLC', COP: 'MCO', MXN: 'MLM', PEN: 'MPE', UYU: 'MLU' }

interface MercadoPagoAccount {
  id: number
  accessToken: string
  webhookSecret: string
  currency: string
}

/** As `GET /v1/payments/{id}` returns it. */
export interface MercadoPagoPayment {
  id: number
  status: string
  status_detail: string
  external_reference: string
  transaction_amount: number
  transaction_amount_refunded: number
  currency_id: string
  collector_id: number
}

export interface Preference extends FakeCheckout {
  account: MercadoPagoAccount
  items: object[]
  notificationUrl: string
  payments: MercadoPagoPayment[]
}

export interface MercadoPagoState {
  url: string
  accounts: MercadoPagoAccount[]
  preferences: Preference[]
}

type MercadoPagoRoutes = Hono<{ Variables: { account: MercadoPagoAccount, preferences: Preference[] } }>

function buildError(status: number, error: string, message: string): Response {
  return Response.json({ status, error, message }, { status })
}

export function createMercadoPagoRoutes(state: MercadoPagoState): MercadoPagoRoutes {
  const routes: MercadoPagoRoutes = new Hono()

  routes.use(async (c, next) => {
    const account = state.accounts.find(({ accessToken }) => c.req.header('Authorization') === `Bearer ${accessToken}`)
    if (!account) {
      return buildError(401, 'unauthorized', 'invalid access token')
    }
    c.set('account', account)
    c.set('preferences', state.preferences.filter(preference => preference.account === account))
    await next()
  })

  routes.get('/users/me', c => c.json({ id: c.var.account.id, site_id: SITE_ID_BY_CURRENCY[c.var.account.currency] }))

  routes.post('/checkout/preferences', async (c) => {
    const { account } = c.var
    const body = await c.req.json<JsonBody>()
    const [item] = body.items
    if (item.currency_id !== account.currency) {
      return buildError(400, 'invalid_items', 'currency_id invalid')
    }
    if (['CLP', 'COP'].includes(item.currency_id) && !Number.isInteger(item.unit_price)) {
      return buildError(400, 'invalid_items', 'unit_price must be an integer')
    }
    const id = `${account.id}-${randomUUID()}`
    state.preferences.push({
      id,
      account,
      items: body.items,
      reference: body.external_reference,
      description: item.title,
      amount: String(item.unit_price),
      currency: item.currency_id,
      returnUrl: body.back_urls.success,
      cancelUrl: body.back_urls.failure,
      notificationUrl: body.notification_url,
      isExpired: false,
      payments: [],
    })
    return c.json({ ...body, id, collector_id: account.id, init_point: `${state.url}/approve/${id}` }, 201)
  })

  routes.on(['GET', 'PUT'], '/checkout/preferences/:id', (c) => {
    const preference = c.var.preferences.find(({ id }) => id === c.req.param('id'))
    if (!preference) {
      return buildError(404, 'not_found', 'No preference has this id')
    }
    // The only update that the adapter makes is to expire the preference.
    preference.isExpired ||= c.req.method === 'PUT'
    return c.json({ id: preference.id, items: preference.items })
  })

  routes.get('/v1/payments/search', (c) => {
    const preferences = c.var.preferences.filter(({ reference }) => reference === c.req.query('external_reference'))
    return c.json({ results: preferences.flatMap(preference => preference.payments).toReversed() })
  })

  routes.get('/v1/payments/:id', (c) => {
    const payment = c.var.preferences.flatMap(preference => preference.payments).find(({ id }) => String(id) === c.req.param('id'))
    return payment ? c.json(payment) : buildError(404, 'not_found', 'No payment has this id')
  })

  return routes
}
