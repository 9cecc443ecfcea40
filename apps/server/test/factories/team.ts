import { randomUUID } from 'node:crypto'

import type { Invitation } from '@recado/contracts/team'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import type { TestServer } from '../test-server.ts'

/** Returns the invitation with the code from its email. */
export async function createInvitation(server: TestServer, owner: ApiClient, email = `${randomUUID()}@example.test`): Promise<Invitation & { code?: string }> {
  const invitation = await requireSuccess(owner.post('/api/invitations', { email }))
  return { ...invitation, code: server.smtp.listEmails(email).at(-1)?.text.match(/^[A-Z\d]{8}$/m)?.[0] }
}
