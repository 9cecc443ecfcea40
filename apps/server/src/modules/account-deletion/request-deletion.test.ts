import { campaigns } from '@recado/db/schema'
import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { bookEvent, BOOKING_TIME, runReminders } from '../../../test/factories/agenda.ts'
import { createAgent, createBusiness, createUser } from '../../../test/factories/businesses.ts'
import { createCampaign, createCampaignBusiness } from '../../../test/factories/campaigns.ts'
import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { createLink, createMerchant, openShareUrl } from '../../../test/factories/payments.ts'
import { createInvitation } from '../../../test/factories/team.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'
import { countRowsContaining } from '../../../test/table-scan.ts'
import { getChannel } from '../channels/channels.ts'

const server = await setUpServer()

function requestDeletion(owner) {
  return requireSuccess(owner.delete('/api/business'))
}

async function submitForm(path, fields) {
  const response = await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(fields) })
  return response.text()
}

async function requestDeletionOnWeb(email) {
  await submitForm('/account/delete/code', { email })
  const [code] = server.smtp.listEmails(email).at(-1).text.match(/^\d{6}$/m)
  return submitForm('/account/delete', { email, code })
}

describe('a deletion request', () => {
  it('ends the session of every member', async () => {
    const { owner, business } = await createBusiness(server)
    const agent = await createAgent(server, business)

    await requestDeletion(owner)

    expect([await owner.get('/api/me'), await agent.get('/api/me')]).toMatchObject([{ status: 401 }, { status: 401 }])
  })

  it('disconnects open sockets', async () => {
    const { owner, business } = await createBusiness(server)
    const { socket } = await connectSocket(server, await createAgent(server, business))

    await requestDeletion(owner)

    await expect.poll(() => socket.connected).toBe(false)
  })

  it('erases the credentials of every channel', async () => {
    const { owner, business, channel } = await createConnectedBusiness(server)

    await requestDeletion(owner)

    expect(await getChannel(server.context, business.id, channel.id)).toMatchObject({ status: 'disconnected', tokenRef: null })
  })

  it('cancels campaigns', async () => {
    const { owner, template } = await createCampaignBusiness(server)
    const { id } = await createCampaign(owner, template)

    await requestDeletion(owner)

    expect(await server.context.database.select().from(campaigns).where(eq(campaigns.id, id))).toMatchObject([{ status: 'cancelled' }])
  })

  it('cancels reminders', async () => {
    server.clock.setTime(BOOKING_TIME)
    const { owner } = await createBusiness(server)
    const customer = await createCustomer(owner, { email: 'reminded@example.test' })
    await bookEvent(owner, { customerId: customer.id })

    await requestDeletion(owner)
    await runReminders(server, '2027-02-09T16:01:00Z')

    expect(server.smtp.listEmails(customer.email)).toEqual([])
  })

  it('stops open links from taking payments', async () => {
    const { owner, customer } = await createMerchant(server)
    const link = await createLink(owner, customer)

    await requestDeletion(owner)

    const response = await openShareUrl(server, link)
    expect(await response.text()).toMatch(/cancelled/i)
  })

  it('voids invitations', async () => {
    const { owner } = await createBusiness(server)
    const { email, code } = await createInvitation(server, owner)
    const invitedUser = await createUser(server, email)

    await requestDeletion(owner)

    expect(await invitedUser.post('/api/invitations/accept', { code, name: 'Bruno' })).toMatchObject({ body: { code: 'invalid_invitation' } })
  })

  it('is confirmed by email, also after an SMTP failure', async () => {
    const { owner } = await createBusiness(server)
    server.smtp.rejectNextEmail()

    await requestDeletion(owner)
    await server.runJobs()

    expect(server.smtp.listEmails(owner.email)).toMatchObject([{ subject: 'Clínica Sol is being deleted from Recado' }])
  })

  it('lets the same email start without a business', async () => {
    const { owner } = await createBusiness(server)
    await requestDeletion(owner)

    const user = await createUser(server, owner.email)

    expect(await user.get('/api/me')).toMatchObject({ body: { member: null, business: null } })
  })
})

describe('the deletion page', () => {
  it('closes the account after the emailed code', async () => {
    const { owner } = await createBusiness(server)

    expect(await requestDeletionOnWeb(owner.email)).toContain('Your account is closed')
    expect(await owner.get('/api/me')).toMatchObject({ status: 401 })
  })

  it('refuses a wrong code', async () => {
    const { owner } = await createBusiness(server)
    await submitForm('/account/delete/code', { email: owner.email })

    expect(await submitForm('/account/delete', { email: owner.email, code: 'abcdef' })).toContain('That code isn’t right')
    expect(await owner.get('/api/me')).toMatchObject({ status: 200 })
  })

  it('refuses an agent', async () => {
    const { owner, business } = await createBusiness(server)
    const agent = await createAgent(server, business)

    expect(await requestDeletionOnWeb(agent.email)).toContain('Only the owner can delete this business')
    expect(await owner.get('/api/me')).toMatchObject({ status: 200 })
  })

  it('stores nothing about an email without a business', async () => {
    await requestDeletionOnWeb('visitor@example.test')

    expect(await countRowsContaining(server, 'visitor@example.test')).toEqual({})
  })

  it('explains an invalid email', async () => {
    expect(await submitForm('/account/delete/code', { email: 'nobody' })).toContain('Enter an email like name@example.com.')
  })
})
