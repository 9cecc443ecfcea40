import { createRoute } from '@hono/zod-openapi'
import {
  accountChoiceSchema,
  channelCredentialsSchema,
  channelLoginInputSchema,
  channelLoginSchema,
  channelPageSchema,
  channelSchema,
  loginUrlQuerySchema,
  loginUrlSchema,
} from '@recado/contracts/channels'
import { idParamsSchema } from '@recado/contracts/common'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { connectGrantedAccount, createChannelLogin } from './channel-logins.ts'
import { disconnectChannel } from './channel-status.ts'
import { listChannels } from './channels.ts'
import { connectChannel } from './connect-channel.ts'
import { buildLoginUrl } from './login-url.ts'

export function createChannelRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/channels',
    summary: 'List channels',
    ...requirePermission('channels.manage'),
    responses: { 200: describeJsonResponse(channelPageSchema) },
  }), async c => c.json(await listChannels(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/channels',
    summary: 'Connect or reconnect a channel with manual credentials',
    ...requirePermission('channels.manage'),
    request: { body: describeJsonBody(channelCredentialsSchema) },
    responses: { 201: describeJsonResponse(channelSchema) },
  }), async c => c.json(await connectChannel(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/channels/{id}',
    summary: 'Disconnect a channel and keep its history',
    ...requirePermission('channels.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await disconnectChannel(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/channel-login-url',
    summary: 'Get the address of Meta\'s login for a channel kind',
    ...requirePermission('channels.manage'),
    request: { query: loginUrlQuerySchema },
    responses: { 200: describeJsonResponse(loginUrlSchema) },
  }), c => c.json({ url: buildLoginUrl(context.config, c.req.valid('query')) }, 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/channel-logins',
    summary: 'Exchange the code of a login for the accounts that it granted',
    ...requirePermission('channels.manage'),
    request: { body: describeJsonBody(channelLoginInputSchema) },
    responses: { 201: describeJsonResponse(channelLoginSchema) },
  }), async c => c.json(await createChannelLogin(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/channel-logins/{id}/channel',
    summary: 'Connect or reconnect one account of a login',
    ...requirePermission('channels.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(accountChoiceSchema) },
    responses: { 201: describeJsonResponse(channelSchema) },
  }), async (c) => {
    const { externalAccountId } = c.req.valid('json')
    return c.json(await connectGrantedAccount(context, c.var.member.businessId, c.req.valid('param').id, externalAccountId), 201)
  })

  return router
}
