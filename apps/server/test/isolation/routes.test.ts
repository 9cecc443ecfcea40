import { beforeEach, describe, expect, it } from 'vitest'

import { createApiClient, requireSuccess } from '../api-client.ts'
import { BOOKING_TIME } from '../factories/agenda.ts'
import { createUser } from '../factories/businesses.ts'
import { PLACEHOLDER_PATTERN, resolveRequest } from '../resolve-request.ts'
import { setUpServer } from '../server-fixture.ts'
import { ROUTE_TABLE } from './route-table.ts'
import { createTenant } from './tenant.ts'

const server = await setUpServer()
server.clock.setTime(BOOKING_TIME)
beforeEach(() => server.clock.setTime(BOOKING_TIME))
const tenant = await createTenant(server)
const otherTenant = await createTenant(server)
const userWithoutBusiness = await createUser(server)

const openApiDocument = await requireSuccess(tenant.owner.get('/openapi.json'))
const operationsByRoute = new Map(Object.entries(openApiDocument.paths)
  .flatMap(([path, operations]) => Object.entries(operations).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation])))

function listRoutes(...accessLevels) {
  return ROUTE_TABLE.filter(([, access]) => accessLevels.includes(access)).map(([route, , request = {}]) => ({ route, request }))
}

function listPlaceholders(request) {
  return Array.from(JSON.stringify(request).matchAll(PLACEHOLDER_PATTERN), ([, idName]) => idName)
}

function countDocumentedIds(route) {
  const { parameters, requestBody } = operationsByRoute.get(route)
  return JSON.stringify([parameters, requestBody]).split('"format":"uuid"').length - 1
}

function hasRequiredQuery(route) {
  return operationsByRoute.get(route).parameters?.some(parameter => parameter.in === 'query' && parameter.required)
}

function sendRequest(client, route, request = {}, ids = {}) {
  const { method, path, body } = resolveRequest(route, request, ids)
  return client[method.toLowerCase()](path, body)
}

describe('the route table', () => {
  it('lists every route of the OpenAPI document', () => {
    expect(ROUTE_TABLE.map(([route]) => route).sort()).toEqual([...operationsByRoute.keys()].sort())
  })

  it.each(listRoutes('user', 'member', 'owner'))('has a placeholder for every id of $route', ({ route, request }) => {
    expect(listPlaceholders(request)).toHaveLength(countDocumentedIds(route))
  })
})

describe('access', () => {
  it.each(listRoutes('user', 'member', 'owner'))('$route gives 401 without a token', async ({ route }) => {
    expect(await sendRequest(createApiClient(server), route)).toMatchObject({ status: 401 })
  })

  it.each(listRoutes('member', 'owner'))('$route refuses a user without a business', async ({ route }) => {
    expect(await sendRequest(userWithoutBusiness, route)).toMatchObject({ body: { code: 'business_required' } })
  })

  it.each(listRoutes('owner'))('$route gives an agent 403', async ({ route }) => {
    expect(await sendRequest(tenant.agent, route)).toMatchObject({ status: 403 })
  })

  it.each(listRoutes('member'))('$route admits an agent', async ({ route }) => {
    expect((await sendRequest(tenant.agent, route)).status).toBeOneOf([200, 400, 404])
  })
})

describe('a read', () => {
  const readRoutes = listRoutes('user', 'member', 'owner').filter(({ route }) => route.startsWith('GET') && !hasRequiredQuery(route))

  it.each(readRoutes)('of $route returns no id of another business', async ({ route, request }) => {
    // A filter in the query would hide a missing business condition.
    const body = await requireSuccess(sendRequest(tenant.owner, route, { path: request.path }, tenant.ids))

    expect(Object.values(otherTenant.ids).filter(id => JSON.stringify(body).includes(id))).toEqual([])
  })
})

describe.each(listRoutes('member', 'owner').filter(({ request }) => listPlaceholders(request).length > 0))('$route', ({ route, request }) => {
  it.each(listPlaceholders(request))('gives 404 for another business\'s %s', async (idName) => {
    const ids = { ...tenant.ids, [idName]: otherTenant.ids[idName] }

    expect(await sendRequest(tenant.owner, route, request, ids)).toMatchObject({ status: 404, body: { code: 'not_found' } })
  })

  it('finds the business\'s own ids', async () => {
    const isDestructive = route.startsWith('DELETE') || route.endsWith('/merge')
    const { owner, ids } = isDestructive ? await createTenant(server) : tenant

    expect((await sendRequest(owner, route, request, ids)).status).toBeOneOf([200, 201, 204, 409])
  })
})
