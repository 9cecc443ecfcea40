import { signInCodeRequestSchema } from '@recado/contracts/auth'
import { cors } from 'hono/cors'

import { createApp } from '../src/app.ts'
import { getClientAddress } from '../src/http/client-address.ts'
import { ApiError, createErrorHandler } from '../src/http/errors.ts'
import type { Router } from '../src/http/router.ts'
import { createRouter } from '../src/http/router.ts'
import type { ServerContext } from '../src/infrastructure/context.ts'
import { createSessionToken } from '../test/factories/businesses.ts'
import type { FakeServices } from '../test/fakes/fake-services.ts'
import { createChatRoutes } from './console/chat-routes.ts'
import { renderCredentialsPage } from './console/credentials-page.ts'
import { renderMailPage } from './console/mail-page.ts'
import { createMetaLoginRoutes } from './console/meta-login-routes.ts'
import { createPaymentConsoleRoutes } from './console/payment-routes.ts'

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1']

/** The product's routes, with the dev console beside them and CORS for the browser preview. */
export function createDevRouter(context: ServerContext, fakes: FakeServices): Router {
  const router = createRouter()
  router.onError(createErrorHandler(context.logger))

  router.use('/dev/*', async (c, next) => {
    if (!LOOPBACK_ADDRESSES.includes(getClientAddress(c, 0))) {
      throw new ApiError('not_found', '/dev answers on loopback only')
    }
    await next()
  })
  router.post('/dev/tokens', async (c) => {
    const { email } = signInCodeRequestSchema.parse(await c.req.json())
    return c.json({ token: await createSessionToken(context, email) })
  })
  router.get('/dev/mail', c => c.html(renderMailPage(fakes.smtp.emails)))
  router.get('/dev/credentials', c => c.html(renderCredentialsPage()))
  router.route('/dev/payments', createPaymentConsoleRoutes(context, fakes))
  router.route('/dev/meta-login', createMetaLoginRoutes(fakes))
  router.route('/dev', createChatRoutes(context, fakes))

  const app = createApp(context)
  router.use('/api/*', cors())
  router.all('*', c => app.fetch(c.req.raw, c.env))
  return router
}
