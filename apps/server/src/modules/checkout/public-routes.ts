import { createRoute } from '@hono/zod-openapi'
import { idSchema } from '@recado/contracts/common'
import { paymentProviderKindSchema } from '@recado/contracts/payment-providers'
import type { BusinessRow, PaymentLinkRow } from '@recado/db/schema'
import { Hono } from 'hono'
import { z } from 'zod'

import { renderMessagePage } from '../../http/page-layout.ts'
import { limitPaymentNotificationRate } from '../../http/request-guards.ts'
import { getRequestLocale } from '../../http/request-locale.ts'
import type { Router } from '../../http/router.ts'
import { createRouter } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { findLinkByToken } from '../payments/payment-links.ts'
import { canStartAttempt, getApprovalUrl, refreshCheckout } from './open-checkout.ts'
import { getPayPageState, renderPayPage } from './pay-page.ts'
import { receiveNotification } from './receive-notification.ts'

type PayPages = Hono<{ Variables: { link: PaymentLinkRow, business: BusinessRow } }>

function createPayPages(context: ServerContext): PayPages {
  const pages: PayPages = new Hono()

  pages.use('/:token/*', async (c, next) => {
    c.header('Referrer-Policy', 'no-referrer')
    const link = await findLinkByToken(context, c.req.param('token'))
    if (!link) {
      return c.html(renderMessagePage(getRequestLocale(c), 'checkout:unknown'), 404)
    }
    c.set('link', link)
    c.set('business', await getBusiness(context, link.businessId))
    await next()
  })

  pages.get('/:token', async (c) => {
    const { link, business } = c.var
    if (!canStartAttempt(link, context.clock.now())) {
      return c.html(renderPayPage(business, link, getPayPageState(link, context.clock.now(), false)))
    }
    try {
      return c.redirect(await getApprovalUrl(context, link) ?? `/pay/${link.token}/status`)
    }
    catch (error) {
      context.logger.warn({ error, linkId: link.id }, 'Opening a checkout failed')
      return c.html(renderPayPage(business, link, 'unavailable'), 503)
    }
  })

  pages.get('/:token/return', async (c) => {
    const { link } = c.var
    if (canStartAttempt(link, context.clock.now())) {
      // The approval notification starts the capture too, so a failure here only delays it.
      await refreshCheckout(context, link).catch((error: unknown) => context.logger.warn({ error, linkId: link.id }, 'Reading a checkout failed'))
    }
    return c.redirect(`/pay/${link.token}/status?returned=true`)
  })

  pages.get('/:token/status', (c) => {
    const { link, business } = c.var
    return c.html(renderPayPage(business, link, getPayPageState(link, context.clock.now(), c.req.query('returned') === 'true')))
  })

  return pages
}

export function createPublicCheckoutRoutes(context: ServerContext): Router {
  const router = createRouter()
  router.route('/pay', createPayPages(context))

  router.openapi(createRoute({
    method: 'post',
    path: '/webhooks/payments/{provider}/{businessId}',
    summary: 'Receive a notification from the payment provider of a business',
    middleware: limitPaymentNotificationRate(context),
    request: { params: z.object({ provider: paymentProviderKindSchema, businessId: idSchema }) },
    responses: { 200: { description: 'The notification is applied or irrelevant' } },
  }), async (c) => {
    const { businessId, provider } = c.req.valid('param')
    await receiveNotification(context, businessId, provider, c.req.raw)
    return c.body(null, 200)
  })

  return router
}
