import { createRoute } from '@hono/zod-openapi'
import { idSchema } from '@recado/contracts/common'
import { z } from 'zod'

import { ApiError } from '../../http/errors.ts'
import type { Router } from '../../http/router.ts'
import { createRouter } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { isSameSecret } from '../../infrastructure/tokens.ts'
import type { WebhookEndpoint } from '../channels/channel-secrets.ts'
import { getChannelWebhookEndpoint, getOperatorWebhookEndpoint } from '../channels/channel-secrets.ts'
import { ingestWebhook } from './ingest-webhook.ts'

const channelParamsSchema = z.object({ channelId: idSchema })
const handshakeQuerySchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
})

const HANDSHAKE_RESPONSES = { 200: { description: 'The value of hub.challenge, as plain text' } }
const EVENT_RESPONSES = { 200: { description: 'Every event of the batch is stored' } }

function answerHandshake(endpoint: WebhookEndpoint, query: z.infer<typeof handshakeQuerySchema>): string {
  if (!isSameSecret(query['hub.verify_token'], endpoint.verifyToken)) {
    throw new ApiError('forbidden', 'hub.verify_token does not match the verify token of this endpoint')
  }
  return query['hub.challenge']
}

export function createIngestionRoutes(context: ServerContext): Router {
  const router = createRouter()
  const operatorEndpoint = getOperatorWebhookEndpoint(context)

  router.openapi(createRoute({
    method: 'get',
    path: '/webhooks/meta',
    summary: 'Answer the webhook handshake of the operator\'s Meta app',
    request: { query: handshakeQuerySchema },
    responses: HANDSHAKE_RESPONSES,
  }), c => c.text(answerHandshake(operatorEndpoint, c.req.valid('query'))))

  router.openapi(createRoute({
    method: 'post',
    path: '/webhooks/meta',
    summary: 'Receive events that the operator\'s Meta app signed',
    responses: EVENT_RESPONSES,
  }), async (c) => {
    await ingestWebhook(context, operatorEndpoint, c.req.raw)
    return c.body(null, 200)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/webhooks/meta/{channelId}',
    summary: 'Answer the webhook handshake of a business\'s own Meta app',
    request: { params: channelParamsSchema, query: handshakeQuerySchema },
    responses: HANDSHAKE_RESPONSES,
  }), async (c) => {
    const endpoint = await getChannelWebhookEndpoint(context, c.req.valid('param').channelId)
    return c.text(answerHandshake(endpoint, c.req.valid('query')))
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/webhooks/meta/{channelId}',
    summary: 'Receive events that a business\'s own Meta app signed',
    request: { params: channelParamsSchema },
    responses: EVENT_RESPONSES,
  }), async (c) => {
    const endpoint = await getChannelWebhookEndpoint(context, c.req.valid('param').channelId)
    await ingestWebhook(context, endpoint, c.req.raw)
    return c.body(null, 200)
  })

  return router
}
