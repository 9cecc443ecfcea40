import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema, pageQuerySchema } from '@recado/contracts/common'
import {
  conversationPageSchema,
  conversationQuerySchema,
  conversationSchema,
  conversationUpdateSchema,
  inboxSummarySchema,
} from '@recado/contracts/conversations'
import { messageInputSchema, messagePageSchema, messageParamsSchema, messageSchema } from '@recado/contracts/messages'
import { templateMessageInputSchema } from '@recado/contracts/templates'
import { customers } from '@recado/db/schema'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { assertFilterId } from '../../infrastructure/queries.ts'
import { retryMessage, sendAgentMessage, sendTemplateMessage } from './agent-messages.ts'
import { getConversation } from './conversations.ts'
import { rethrowDeletionError } from './delete-conversations.ts'
import { getInboxSummary, listConversations } from './inbox.ts'
import { listMessages } from './messages.ts'
import { markConversationRead, updateConversation } from './update-conversation.ts'

export function createConversationRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/inbox-summary',
    summary: 'Get the unread count and the status of each channel',
    ...requirePermission('conversations.manage'),
    responses: { 200: describeJsonResponse(inboxSummarySchema) },
  }), async c => c.json(await getInboxSummary(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/conversations',
    summary: 'List conversations, newest message first',
    ...requirePermission('conversations.manage'),
    request: { query: conversationQuerySchema },
    responses: { 200: describeJsonResponse(conversationPageSchema) },
  }), async (c) => {
    const query = c.req.valid('query')
    await assertFilterId(context.database, customers, c.var.member.businessId, query.customerId)
    return c.json(await listConversations(context, c.var.member.businessId, query), 200)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/conversations/{id}',
    summary: 'Get a conversation',
    ...requirePermission('conversations.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(conversationSchema) },
  }), async (c) => {
    const { businessId } = c.var.member
    const { id } = c.req.valid('param')
    return c.json(await getConversation(context, businessId, id).catch(error => rethrowDeletionError(context, businessId, id, error)), 200)
  })

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/conversations/{id}',
    summary: 'Set the mode, status or category of a conversation',
    ...requirePermission('conversations.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(conversationUpdateSchema) },
    responses: { 200: describeJsonResponse(conversationSchema) },
  }), async c => c.json(await updateConversation(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('json')), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/conversations/{id}/read',
    summary: 'Clear the unread count on every device',
    ...requirePermission('conversations.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(conversationSchema) },
  }), async c => c.json(await markConversationRead(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/conversations/{id}/messages',
    summary: 'List messages, newest first',
    ...requirePermission('conversations.manage'),
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJsonResponse(messagePageSchema) },
  }), async c => c.json(await listMessages(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('query')), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/conversations/{id}/messages',
    summary: 'Send a message as the signed-in member',
    ...requirePermission('conversations.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(messageInputSchema) },
    responses: { 201: describeJsonResponse(messageSchema) },
  }), async (c) => {
    const { member } = c.var
    const { id } = c.req.valid('param')
    const message = await sendAgentMessage(context, member, id, c.req.valid('json'))
      .catch(error => rethrowDeletionError(context, member.businessId, id, error))
    return c.json(message, 201)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/conversations/{id}/messages/{messageId}/retry',
    summary: 'Repeat the failed send or download of a message',
    ...requirePermission('conversations.manage'),
    request: { params: messageParamsSchema },
    responses: { 200: describeJsonResponse(messageSchema) },
  }), async (c) => {
    const { id, messageId } = c.req.valid('param')
    return c.json(await retryMessage(context, c.var.member.businessId, id, messageId), 200)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/template-messages',
    summary: 'Send an approved template to a customer',
    ...requirePermission('templates.send'),
    request: { body: describeJsonBody(templateMessageInputSchema) },
    responses: { 201: describeJsonResponse(messageSchema) },
  }), async c => c.json(await sendTemplateMessage(context, c.var.member, c.req.valid('json')), 201))

  return router
}
