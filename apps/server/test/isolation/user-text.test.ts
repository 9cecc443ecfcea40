import { describe, expect, it } from 'vitest'

import { createBusiness } from '../factories/businesses.ts'
import { createItem } from '../factories/catalog.ts'
import { createConversation } from '../factories/conversations.ts'
import { uploadMedia } from '../factories/media.ts'
import { createLink, createMerchant, openShareUrl, payLink } from '../factories/payments.ts'
import { createInvitation } from '../factories/team.ts'
import { setUpServer } from '../server-fixture.ts'

const server = await setUpServer()

describe('a user\'s text', () => {
  it('is not markup on the pay page', async () => {
    const { owner, customer } = await createMerchant(server, { name: '<i>Sol</i>' })
    const link = await createLink(owner, customer, { description: '<i>Tea</i>' })

    const page = await (await openShareUrl(server, link, '/status')).text()

    expect(page).toContain('&lt;i&gt;Tea')
    expect(page).not.toContain('<i>')
  })

  it('is not a response header in a file name', async () => {
    const { owner } = await createBusiness(server)
    const media = await uploadMedia(owner, 'Price list', 'prices"\r\nX-Injected: 1')

    const response = await fetch(`${server.url}/api/media/${media.id}`, { headers: { Authorization: `Bearer ${owner.token}` } })

    expect(response.status).toBe(200)
    expect(response.headers.has('X-Injected')).toBe(false)
  })

  it('is not an email header in a subject', async () => {
    const { owner } = await createBusiness(server, { name: 'Sol\r\nBcc: other@example.test' })

    await createInvitation(server, owner, 'bruno@example.test')

    expect(server.smtp.emails.at(-1)).toMatchObject({ to: 'bruno@example.test', subject: expect.stringContaining('Bcc') })
  })

  it.each(['conversations', 'customers', 'items'])('is not a pattern in a search of %s', async (resourceName) => {
    const { owner } = await createConversation(server)
    await createItem(owner, { name: 'Lucía tea' })

    const searches = ['lucia', 'l%a', 'l_cia', 'lucia\\']
    const responses = await Promise.all(searches.map(search => owner.get(`/api/${resourceName}?${new URLSearchParams({ search })}`)))

    expect(responses.map(({ body }) => body.items.length)).toEqual([1, 0, 0, 0])
  })

  it('is not a formula in the transaction export', async () => {
    const { owner, customer } = await createMerchant(server)
    await payLink(server, await createLink(owner, customer, { description: '=1+1' }))

    expect((await owner.get('/api/transactions/export')).body).toContain('\'=1+1')
  })
})
