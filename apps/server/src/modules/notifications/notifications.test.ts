import { describe, expect, it } from 'vitest'

import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'
import { emailOwners, notifyMembers } from './notifications.ts'

const server = await setUpServer()
const notification = { key: 'chat-1', topic: 'chat', title: 'Marta Ríos', body: 'Hola', path: '/chat/1' }

async function sendPush(business) {
  await notifyMembers(server.context, business.id, notification)
  await server.runJobs()
}

async function connectApp(member, { isShown }) {
  const connection = await connectSocket(server, member)
  connection.socket.on('notification.new', (_notification, acknowledge) => acknowledge(isShown))
  return connection
}

describe('notifications', () => {
  it('emits a push to a connected member', async () => {
    const { owner, business } = await createBusiness(server)
    const { listPayloads } = await connectApp(owner, { isShown: true })

    await sendPush(business)

    await expect.poll(() => listPayloads('notification.new')).toEqual([notification])
  })

  it.each([
    { isShown: true, emailCount: 0 },
    { isShown: false, emailCount: 1 },
  ])('sends $emailCount emails when the app acknowledges with $isShown', async ({ isShown, emailCount }) => {
    const { owner, business } = await createBusiness(server)
    await connectApp(owner, { isShown })

    await sendPush(business)

    expect(server.smtp.listEmails(owner.email)).toHaveLength(emailCount)
  })

  it('sends an email when a suspended app leaves its socket open', async () => {
    const { owner, business } = await createBusiness(server)
    await connectSocket(server, owner)

    await sendPush(business)

    expect(server.smtp.listEmails(owner.email)).toMatchObject([{ subject: 'Marta Ríos' }])
  })

  it('sends one email for two pushes to a member who is not connected', async () => {
    const { owner, business } = await createBusiness(server)

    await sendPush(business)
    await sendPush(business)

    expect(server.smtp.listEmails(owner.email)).toMatchObject([{ subject: 'Marta Ríos' }])
  })

  it('replaces only the unsent push that has the same key', async () => {
    const { owner, business } = await createBusiness(server)
    const { listPayloads } = await connectApp(owner, { isShown: true })

    await notifyMembers(server.context, business.id, { ...notification, body: 'replaced' })
    await notifyMembers(server.context, business.id, { ...notification, key: 'chat-2', body: 'other key' })
    await notifyMembers(server.context, business.id, { ...notification, body: 'same key' })
    await server.runJobs()

    expect(listPayloads('notification.new').map(({ body }) => body).toSorted()).toEqual(['other key', 'same key'])
  })

  it('sends a push that is queued while one with the same key is being sent', async () => {
    const { owner, business } = await createBusiness(server)
    const { socket, listPayloads } = await connectSocket(server, owner)
    socket.on('notification.new', async ({ body }, acknowledge) => {
      if (body === 'Hola') {
        await notifyMembers(server.context, business.id, { ...notification, body: 'Adiós' })
      }
      acknowledge(true)
    })

    await sendPush(business)

    expect(listPayloads('notification.new')).toMatchObject([{ body: 'Hola' }, { body: 'Adiós' }])
  })

  it('retries the email after an SMTP failure', async () => {
    const { owner, business } = await createBusiness(server)
    server.smtp.rejectNextEmail()

    await sendPush(business)

    expect(server.smtp.listEmails(owner.email)).toHaveLength(1)
  })

  it('sends an owner email to owners only', async () => {
    const { owner, business } = await createBusiness(server)
    const agent = await createAgent(server, business)

    await emailOwners(server.context, business.id, { subject: 'Plan', heading: 'Plan', paragraphs: [] })
    await server.runJobs()

    expect([owner, agent].map(({ email }) => server.smtp.listEmails(email).length)).toEqual([1, 0])
  })
})
