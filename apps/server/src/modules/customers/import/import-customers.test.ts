import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../../test/factories/businesses.ts'
import { createCustomer } from '../../../../test/factories/customers.ts'
import { buildUploadForm } from '../../../../test/factories/media.ts'
import { setUpServer } from '../../../../test/server-fixture.ts'

const server = await setUpServer()
const CSV_TEXT = 'Name,Phone,Email\nTeodoro,55 5555 0101,teo@example.test\nPaula Neri,,paula@example.test\nMarta,12,'

async function importFile(owner, content, { query = '', fields } = {}) {
  const { body } = await owner.post(`/api/customers/imports${query}`, buildUploadForm(content, 'customers.csv', fields))
  return body
}

async function listCustomers(owner) {
  return (await owner.get('/api/customers')).body.items
}

describe('importing customers', () => {
  it('previews new, matched and rejected rows', async () => {
    const { owner } = await createBusiness(server)
    await createCustomer(owner, { phone: '+5215555550101' })

    const { rows } = await importFile(owner, CSV_TEXT, { query: '?dryRun=true' })

    expect(rows).toMatchObject([{ rowNumber: 3, status: 'new' }, { rowNumber: 2, status: 'matched' }, { rowNumber: 4, status: 'rejected' }])
  })

  it('writes nothing in a preview', async () => {
    const { owner } = await createBusiness(server)

    await importFile(owner, CSV_TEXT, { query: '?dryRun=true' })

    expect(await listCustomers(owner)).toEqual([])
  })

  it('adds to a matched customer and keeps their name and opt-out', async () => {
    const { owner } = await createBusiness(server)
    await createCustomer(owner, { displayName: 'Teo Vidal', phone: '+5215555550101', tags: ['optout'] })

    await importFile(owner, CSV_TEXT, { fields: { tag: 'Enero' } })

    expect((await listCustomers(owner)).at(-1)).toMatchObject({ displayName: 'Teo Vidal', email: 'teo@example.test', tags: ['optout', 'enero'] })
  })

  it('changes nothing the second time', async () => {
    const { owner } = await createBusiness(server)
    await importFile(owner, CSV_TEXT, { fields: { tag: 'enero' } })
    const customers = await listCustomers(owner)

    await importFile(owner, CSV_TEXT, { fields: { tag: 'enero' } })

    expect(await listCustomers(owner)).toEqual(customers)
  })

  it('combines two rows of one person', async () => {
    const { owner } = await createBusiness(server)

    await importFile(owner, 'Name,Phone,Tags\nTeo,5555550101,vip\nTeo,+5215555550101,optout')

    expect(await listCustomers(owner)).toMatchObject([{ tags: ['vip', 'optout'] }])
  })
})

describe('exporting customers', () => {
  it('keeps a name that starts with an equals sign as text', async () => {
    const { owner } = await createBusiness(server)
    await createCustomer(owner, { displayName: '=SUM(A1)' })

    expect((await owner.get('/api/customers/export')).body.split('\r\n')[1]).toMatch(/^"'=SUM\(A1\)",/)
  })

  it('writes a file that imports to the same customers', async () => {
    const { owner } = await createBusiness(server, { locale: 'es' })
    const { owner: otherOwner } = await createBusiness(server)
    const customer = { displayName: '=Inês, "Prado"', phone: '+5521985550142', email: 'ines@example.test', tags: ['vip', 'optout'] }
    await createCustomer(owner, customer)

    await importFile(otherOwner, (await owner.get('/api/customers/export')).body)

    expect(await listCustomers(otherOwner)).toMatchObject([customer])
  })
})
