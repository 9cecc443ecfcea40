import { createRoute } from '@hono/zod-openapi'
import {
  itemImageSchema,
  itemInputSchema,
  itemPageSchema,
  itemQuerySchema,
  itemSchema,
  itemUpdateSchema,
  MAX_ITEM_IMAGE_BYTES,
} from '@recado/contracts/catalog'
import { idParamsSchema } from '@recado/contracts/common'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import { describeUploadBody, readUpload, uploadFormSchema } from '../../http/uploads.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { storeItemImage } from './item-images.ts'
import { getItem, listItems } from './items.ts'
import { createItem, deleteItem, updateItem } from './save-item.ts'

export function createCatalogRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/items',
    summary: 'List catalog items by name',
    ...requirePermission('catalog.read'),
    request: { query: itemQuerySchema },
    responses: { 200: describeJsonResponse(itemPageSchema) },
  }), async c => c.json(await listItems(context, c.var.member.businessId, c.req.valid('query')), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/items',
    summary: 'Create an item',
    ...requirePermission('catalog.manage'),
    request: { body: describeJsonBody(itemInputSchema) },
    responses: { 201: describeJsonResponse(itemSchema) },
  }), async c => c.json(await createItem(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/items/{id}',
    summary: 'Get an item',
    ...requirePermission('catalog.read'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(itemSchema) },
  }), async c => c.json(await getItem(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/items/{id}',
    summary: 'Update an item',
    ...requirePermission('catalog.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(itemUpdateSchema) },
    responses: { 200: describeJsonResponse(itemSchema) },
  }), async c => c.json(await updateItem(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('json')), 200))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/items/{id}',
    summary: 'Delete an item; orders keep its name and price',
    ...requirePermission('catalog.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await deleteItem(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/item-images',
    summary: 'Upload an image for the imageKeys of an item',
    ...requirePermission('catalog.manage'),
    request: { body: describeUploadBody(uploadFormSchema) },
    responses: { 201: describeJsonResponse(itemImageSchema) },
  }), async (c) => {
    const { bytes } = await readUpload(c.req.valid('form'), MAX_ITEM_IMAGE_BYTES)
    return c.json({ imageKey: await storeItemImage(context, c.var.member.businessId, bytes) }, 201)
  })

  return router
}
