import { createRoute } from '@hono/zod-openapi'
import { businessHoursSchema } from '@recado/contracts/business-hours'
import { idParamsSchema } from '@recado/contracts/common'
import {
  availabilityQuerySchema,
  eventInputSchema,
  eventPageSchema,
  eventQuerySchema,
  eventSchema,
  eventUpdateSchema,
  slotPageSchema,
} from '@recado/contracts/events'
import { customers } from '@recado/db/schema'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { assertFilterId } from '../../infrastructure/queries.ts'
import { listAvailableSlots } from './availability.ts'
import { getBusinessHours, saveBusinessHours } from './business-hours.ts'
import { createEvent } from './create-event.ts'
import { getEvent, listEvents } from './events.ts'
import { updateEvent } from './update-event.ts'

export function createAgendaRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/events',
    summary: 'List events, earliest first',
    ...requirePermission('agenda.manage'),
    request: { query: eventQuerySchema },
    responses: { 200: describeJsonResponse(eventPageSchema) },
  }), async (c) => {
    const query = c.req.valid('query')
    await assertFilterId(context.database, customers, c.var.member.businessId, query.customerId)
    return c.json(await listEvents(context, c.var.member.businessId, query), 200)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/events',
    summary: 'Book an event and tell its customer',
    ...requirePermission('agenda.manage'),
    request: { body: describeJsonBody(eventInputSchema) },
    responses: { 201: describeJsonResponse(eventSchema) },
  }), async c => c.json(await createEvent(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/events/{id}',
    summary: 'Get an event',
    ...requirePermission('agenda.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(eventSchema) },
  }), async c => c.json(await getEvent(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/events/{id}',
    summary: 'Edit, move, confirm, cancel or complete an event',
    ...requirePermission('agenda.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(eventUpdateSchema) },
    responses: { 200: describeJsonResponse(eventSchema) },
  }), async c => c.json(await updateEvent(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('json')), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/availability',
    summary: 'List the free slots of a date',
    ...requirePermission('agenda.manage'),
    request: { query: availabilityQuerySchema },
    responses: { 200: describeJsonResponse(slotPageSchema) },
  }), async c => c.json({ items: await listAvailableSlots(context, c.var.member.businessId, c.req.valid('query')), nextCursor: null }, 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/business-hours',
    summary: 'Get the business hours',
    ...requirePermission('agenda.manage'),
    responses: { 200: describeJsonResponse(businessHoursSchema) },
  }), async c => c.json(await getBusinessHours(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'put',
    path: '/api/business-hours',
    summary: 'Replace the business hours',
    ...requirePermission('business.manage'),
    request: { body: describeJsonBody(businessHoursSchema) },
    responses: { 200: describeJsonResponse(businessHoursSchema) },
  }), async c => c.json(await saveBusinessHours(context, c.var.member.businessId, c.req.valid('json')), 200))

  return router
}
