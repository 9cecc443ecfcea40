import { invitations } from '@recado/db/schema'
import { describe, expect, it } from 'vitest'

import { createAgent, createBusiness, createUser } from '../../../test/factories/businesses.ts'
import { createInvitation } from '../../../test/factories/team.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()
const REFUSAL = { status: 400, body: { code: 'invalid_invitation' } }

async function createInvitedUser() {
  const { owner, business } = await createBusiness(server)
  const invitation = await createInvitation(server, owner)
  return { owner, business, invitation, user: await createUser(server, invitation.email) }
}

function acceptInvitation(user, code) {
  return user.post('/api/invitations/accept', { code, name: 'Bruno Salas' })
}

async function removeMember(owner, user) {
  const { body } = await user.get('/api/me')
  return owner.delete(`/api/members/${body.member.id}`)
}

describe('invitations', () => {
  it('adds the invited user to the business as an agent', async () => {
    const { business, invitation, user } = await createInvitedUser()

    const { body } = await acceptInvitation(user, invitation.code.toLowerCase())

    expect(body).toMatchObject({ business: { id: business.id }, member: { role: 'agent', name: 'Bruno Salas' } })
  })

  it('does not store the code', async () => {
    const { invitation } = await createInvitedUser()

    expect(JSON.stringify(await server.context.database.select().from(invitations))).not.toContain(invitation.code)
  })

  it('refuses the code for another email', async () => {
    const { invitation } = await createInvitedUser()

    expect(await acceptInvitation(await createUser(server), invitation.code)).toMatchObject(REFUSAL)
  })

  it('refuses the code after 7 days', async () => {
    const { invitation, user } = await createInvitedUser()

    server.clock.advanceTime({ days: 7 })

    expect(await acceptInvitation(user, invitation.code)).toMatchObject(REFUSAL)
  })

  it('refuses a revoked code', async () => {
    const { owner, invitation, user } = await createInvitedUser()

    await owner.delete(`/api/invitations/${invitation.id}`)

    expect(await acceptInvitation(user, invitation.code)).toMatchObject(REFUSAL)
  })

  it('refuses the previous code after a resend', async () => {
    const { owner, invitation, user } = await createInvitedUser()

    await createInvitation(server, owner, invitation.email)

    expect(await acceptInvitation(user, invitation.code)).toMatchObject(REFUSAL)
  })

  it('refuses a used code to a removed agent', async () => {
    const { owner, invitation, user } = await createInvitedUser()
    await acceptInvitation(user, invitation.code)
    await removeMember(owner, user)

    expect(await acceptInvitation(await createUser(server, user.email), invitation.code)).toMatchObject(REFUSAL)
  })

  it('escapes the business name in the email', async () => {
    const { owner } = await createBusiness(server, { name: '<b>Sol</b>' })

    const { email } = await createInvitation(server, owner)

    expect(server.smtp.listEmails(email)[0].html).toContain('&lt;b&gt;Sol&lt;/b&gt;')
  })
})

describe('removing a member', () => {
  it('ends the agent\'s session', async () => {
    const { owner, business } = await createBusiness(server)
    const agent = await createAgent(server, business)

    await removeMember(owner, agent)

    expect(await agent.get('/api/conversations')).toMatchObject({ status: 401 })
  })

  it('disconnects the agent\'s socket', async () => {
    const { owner, business } = await createBusiness(server)
    const agent = await createAgent(server, business)
    const { socket } = await connectSocket(server, agent)

    await removeMember(owner, agent)

    await expect.poll(() => socket.connected).toBe(false)
  })

  it('refuses to remove the owner', async () => {
    const { owner } = await createBusiness(server)

    expect(await removeMember(owner, owner)).toMatchObject({ status: 409, body: { code: 'owner_not_removable' } })
  })
})
