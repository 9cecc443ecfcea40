import { createRoute } from '@hono/zod-openapi'
import type { Locale } from '@recado/contracts/businesses'
import { html } from 'hono/html'

import type { Markup } from '../../http/page-layout.ts'
import { renderMessagePage } from '../../http/page-layout.ts'
import { limitPaymentNotificationRate } from '../../http/request-guards.ts'
import { getRequestLocale } from '../../http/request-locale.ts'
import type { Router } from '../../http/router.ts'
import { createRouter } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { receivePlanNotification } from './receive-plan-notification.ts'

const PLAN_SCREEN_URL = 'recado://plan'

function renderReturnPage(locale: Locale, outcome: string): Markup {
  const appLink = html`<a class="button" href="${PLAN_SCREEN_URL}">${translateText(locale, 'billing:openApp')}</a>`
  return renderMessagePage(locale, `billing:${outcome}`, appLink)
}

export function createPublicBillingRoutes(context: ServerContext): Router {
  const router = createRouter()

  for (const outcome of ['returned', 'cancelled']) {
    router.get(`/plan/${outcome}`, c => c.html(renderReturnPage(getRequestLocale(c), outcome)))
  }

  router.openapi(createRoute({
    method: 'post',
    path: '/webhooks/plan',
    summary: 'Receive a notification from the payment provider of the operator',
    middleware: limitPaymentNotificationRate(context),
    responses: { 200: { description: 'The notification is applied or irrelevant' } },
  }), async (c) => {
    await receivePlanNotification(context, c.req.raw)
    return c.body(null, 200)
  })

  return router
}
