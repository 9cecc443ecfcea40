import { randomUUID } from 'node:crypto'

import type { Business, BusinessSetup } from '@recado/contracts/businesses'
import type { Plan } from '@recado/contracts/plans'
import type { BusinessRow } from '@recado/db/schema'
import { businesses } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../src/infrastructure/context.ts'
import { authenticateUser } from '../../src/modules/auth/authentication.ts'
import { createSession } from '../../src/modules/auth/sign-in.ts'
import { addMember } from '../../src/modules/businesses/members.ts'
import type { ApiClient } from '../api-client.ts'
import { createApiClient, requireSuccess } from '../api-client.ts'
import type { TestServer } from '../test-server.ts'

export interface TestUser extends ApiClient {
  email: string
}

export interface BusinessOptions extends Partial<BusinessSetup> {
  email?: string
  plan?: Plan
}

export const BUSINESS_SETUP: BusinessSetup = {
  name: 'Clínica Sol',
  timezone: 'America/Mexico_City',
  currency: 'MXN',
  country: 'MX',
  locale: 'en',
  ownerName: 'Ana Beltrán',
}

/** Signs in without sending mail. */
export async function createSessionToken(context: ServerContext, email: string): Promise<string> {
  const code = await context.auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } })
  const { token } = await createSession(context, { email, code })
  return token
}

export async function createUser(server: TestServer, email = `${randomUUID()}@example.test`): Promise<TestUser> {
  return { ...createApiClient(server, await createSessionToken(server.context, email)), email }
}

/** For state that no route can set. */
export async function updateBusinessRow(server: TestServer, businessId: string, changes: Partial<BusinessRow>): Promise<void> {
  await server.context.database.update(businesses).set(changes).where(eq(businesses.id, businessId))
}

export async function createBusiness(
  server: TestServer,
  { email, plan = 'free', ...setup }: BusinessOptions = {},
): Promise<{ owner: TestUser, business: Business }> {
  const owner = await createUser(server, email)
  const { business } = await requireSuccess(owner.post('/api/business', { ...BUSINESS_SETUP, ...setup }))
  await updateBusinessRow(server, business.id, { plan })
  return { owner, business: { ...business, plan } }
}

export async function createAgent(
  server: TestServer,
  business: Business,
  { email, name = 'Bruno Salas' }: { email?: string, name?: string } = {},
): Promise<TestUser> {
  const agent = await createUser(server, email)
  const user = await authenticateUser(server.context, `Bearer ${agent.token}`)
  await addMember(server.context, business.id, { authSubject: user.id, email: user.email, name, role: 'agent' })
  return agent
}
