import { createRoute } from '@hono/zod-openapi'
import {
  campaignInputSchema,
  campaignPageSchema,
  campaignPreviewSchema,
  campaignSchema,
  recipientPageSchema,
  recipientQuerySchema,
} from '@recado/contracts/campaigns'
import { idParamsSchema, pageQuerySchema } from '@recado/contracts/common'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { cancelCampaign, resumeCampaign } from './campaign-status.ts'
import { getCampaign, listCampaigns } from './campaigns.ts'
import { listRecipients } from './recipients.ts'
import { deleteDraft, previewCampaign, saveCampaign } from './save-campaign.ts'

export function createCampaignRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/campaigns',
    summary: 'List campaigns with their counts, newest first',
    ...requirePermission('campaigns.manage'),
    request: { query: pageQuerySchema },
    responses: { 200: describeJsonResponse(campaignPageSchema) },
  }), async c => c.json(await listCampaigns(context, c.var.member.businessId, c.req.valid('query')), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/campaigns',
    summary: 'Start or schedule a campaign, or save it as a draft',
    ...requirePermission('campaigns.manage'),
    request: { body: describeJsonBody(campaignInputSchema) },
    responses: { 201: describeJsonResponse(campaignSchema) },
  }), async c => c.json(await saveCampaign(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/campaigns/preview',
    summary: 'Get the message, recipient count and exclusions of a campaign without creating it',
    ...requirePermission('campaigns.manage'),
    request: { body: describeJsonBody(campaignInputSchema) },
    responses: { 200: describeJsonResponse(campaignPreviewSchema) },
  }), async c => c.json(await previewCampaign(context, c.var.member.businessId, c.req.valid('json')), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/campaigns/{id}',
    summary: 'Get a campaign',
    ...requirePermission('campaigns.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(campaignSchema) },
  }), async c => c.json(await getCampaign(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'put',
    path: '/api/campaigns/{id}',
    summary: 'Replace a draft, and start or schedule it unless isDraft is set',
    ...requirePermission('campaigns.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(campaignInputSchema) },
    responses: { 200: describeJsonResponse(campaignSchema) },
  }), async c => c.json(await saveCampaign(context, c.var.member.businessId, c.req.valid('json'), c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/campaigns/{id}',
    summary: 'Delete a draft',
    ...requirePermission('campaigns.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await deleteDraft(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/campaigns/{id}/recipients',
    summary: 'List the recipients of a campaign with their delivery status',
    ...requirePermission('campaigns.manage'),
    request: { params: idParamsSchema, query: recipientQuerySchema },
    responses: { 200: describeJsonResponse(recipientPageSchema) },
  }), async c => c.json(await listRecipients(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('query')), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/campaigns/{id}/cancel',
    summary: 'Cancel the unsent part of a campaign',
    ...requirePermission('campaigns.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(campaignSchema) },
  }), async c => c.json(await cancelCampaign(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/campaigns/{id}/resume',
    summary: 'Resume a stopped campaign',
    ...requirePermission('campaigns.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(campaignSchema) },
  }), async c => c.json(await resumeCampaign(context, c.var.member.businessId, c.req.valid('param').id), 200))

  return router
}
