import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import { MAX_UPLOAD_BYTES, mediaQuerySchema, mediaSchema } from '@recado/contracts/media'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonResponse } from '../../http/router.ts'
import { describeUploadBody, readUpload, uploadFormSchema } from '../../http/uploads.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getMedia, serializeMedia, storeMedia } from './media.ts'
import { serveMedia } from './serve-media.ts'

export function createMediaRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'post',
    path: '/api/media',
    summary: 'Upload a file',
    ...requirePermission('media.use'),
    request: { body: describeUploadBody(uploadFormSchema) },
    responses: { 201: describeJsonResponse(mediaSchema) },
  }), async (c) => {
    const upload = await readUpload(c.req.valid('form'), MAX_UPLOAD_BYTES)
    return c.json(serializeMedia(await storeMedia(context, c.var.member.businessId, upload)), 201)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/media/{id}',
    summary: 'Download a file, its thumbnail or its playback copy',
    ...requirePermission('media.use'),
    request: { params: idParamsSchema, query: mediaQuerySchema },
    responses: { 200: { description: 'The whole file' }, 206: { description: 'The requested range' } },
  }), async (c) => {
    const media = await getMedia(context, c.var.member.businessId, c.req.valid('param').id)
    return serveMedia(context, media, c.req.valid('query').variant, c.req.header('Range'))
  })

  return router
}
