import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import {
  paymentCredentialsSchema,
  paymentProviderKindSchema,
  paymentProviderPageSchema,
  paymentProviderStatusSchema,
} from '@recado/contracts/payment-providers'
import {
  paymentLinkInputSchema,
  paymentLinkPageSchema,
  paymentLinkQuerySchema,
  paymentLinkSchema,
  transactionPageSchema,
  transactionQuerySchema,
} from '@recado/contracts/payments'
import { customers, paymentLinks } from '@recado/db/schema'
import { z } from 'zod'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { assertFilterId } from '../../infrastructure/queries.ts'
import { createMemberLink, sendPaymentLink } from './link-messages.ts'
import { connectPaymentProvider, disconnectPaymentProvider, listPaymentProviders } from './payment-accounts.ts'
import { getPaymentLink, listPaymentLinks } from './payment-links.ts'
import { listTransactions } from './payment-transactions.ts'
import { dismissLinkFlag } from './update-link.ts'

export function createPaymentRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/payment-providers',
    summary: 'List the providers that can charge the business currency',
    ...requirePermission('paymentLinks.manage'),
    responses: { 200: describeJsonResponse(paymentProviderPageSchema) },
  }), async c => c.json(await listPaymentProviders(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/payment-providers',
    summary: 'Verify and store the credentials of a provider',
    ...requirePermission('paymentProviders.manage'),
    request: { body: describeJsonBody(paymentCredentialsSchema) },
    responses: { 201: describeJsonResponse(paymentProviderStatusSchema) },
  }), async c => c.json(await connectPaymentProvider(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/payment-providers/{provider}',
    summary: 'Delete the credentials of a provider',
    ...requirePermission('paymentProviders.manage'),
    request: { params: z.object({ provider: paymentProviderKindSchema }) },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await disconnectPaymentProvider(context, c.var.member.businessId, c.req.valid('param').provider)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/payment-links',
    summary: 'List payment links, newest first',
    ...requirePermission('paymentLinks.manage'),
    request: { query: paymentLinkQuerySchema },
    responses: { 200: describeJsonResponse(paymentLinkPageSchema) },
  }), async (c) => {
    const query = c.req.valid('query')
    await assertFilterId(context.database, customers, c.var.member.businessId, query.customerId)
    return c.json(await listPaymentLinks(context, c.var.member.businessId, query), 200)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/payment-links',
    summary: 'Create a payment link, and optionally send it in a conversation',
    ...requirePermission('paymentLinks.manage'),
    request: { body: describeJsonBody(paymentLinkInputSchema) },
    responses: { 201: describeJsonResponse(paymentLinkSchema) },
  }), async c => c.json(await createMemberLink(context, c.var.member, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/payment-links/{id}',
    summary: 'Get a payment link',
    ...requirePermission('paymentLinks.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(paymentLinkSchema) },
  }), async c => c.json(await getPaymentLink(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/payment-links/{id}/send',
    summary: 'Send an open link in the latest conversation of its customer',
    ...requirePermission('paymentLinks.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await sendPaymentLink(context, c.var.member, c.req.valid('param').id)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/payment-links/{id}/flag',
    summary: 'Mark a flagged payment as reviewed',
    ...requirePermission('transactions.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(paymentLinkSchema) },
  }), async c => c.json(await dismissLinkFlag(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/transactions',
    summary: 'List payments, refunds and chargebacks, newest first',
    ...requirePermission('transactions.manage'),
    request: { query: transactionQuerySchema },
    responses: { 200: describeJsonResponse(transactionPageSchema) },
  }), async (c) => {
    const query = c.req.valid('query')
    await assertFilterId(context.database, customers, c.var.member.businessId, query.customerId)
    await assertFilterId(context.database, paymentLinks, c.var.member.businessId, query.paymentLinkId)
    return c.json(await listTransactions(context, c.var.member.businessId, query), 200)
  })

  return router
}
