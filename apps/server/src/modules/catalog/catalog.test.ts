import sharp from 'sharp'
import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { createItem, uploadItemImage } from '../../../test/factories/catalog.ts'
import { buildImageBytes, buildUploadForm } from '../../../test/factories/media.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('the catalog', () => {
  it('finds words in any order, ignoring case and accents', async () => {
    const { owner } = await createBusiness(server)
    await createItem(owner, { name: 'Té de limón', description: 'Orgánico' })
    await createItem(owner, { name: 'Té verde' })

    const { body } = await owner.get('/api/items?search=ORGANICO limon')

    expect(body.items).toMatchObject([{ name: 'Té de limón' }])
  })

  it('pages by name', async () => {
    const { owner } = await createBusiness(server)
    await Promise.all(['Zinc', 'Ácido fólico', 'biotina'].map(name => createItem(owner, { name })))

    const firstPage = (await owner.get('/api/items?limit=2')).body
    const secondPage = (await owner.get(`/api/items?limit=2&cursor=${firstPage.nextCursor}`)).body

    expect([...firstPage.items, ...secondPage.items].map(item => item.name)).toEqual(['Ácido fólico', 'biotina', 'Zinc'])
  })

  it('changes only the fields of an update', async () => {
    const { owner } = await createBusiness(server)
    const item = await createItem(owner, { kind: 'service', durationMin: 45, isPrepaid: true, stock: 3 })

    const { body } = await owner.patch(`/api/items/${item.id}`, { price: '60' })

    expect(body).toEqual({ ...item, price: '60.00' })
  })

  it('clears the booking fields when a service becomes a product', async () => {
    const { owner } = await createBusiness(server)
    const item = await createItem(owner, { kind: 'service', durationMin: 45, isOnline: true, isPrepaid: true })

    const { body } = await owner.patch(`/api/items/${item.id}`, { kind: 'product' })

    expect(body).toMatchObject({ durationMin: null, isOnline: false, isPrepaid: false })
  })
})

describe('item images', () => {
  it('resizes an upload to 1600 pixels', async () => {
    const { owner } = await createBusiness(server)
    const imageKey = await uploadItemImage(owner, await buildImageBytes({ width: 3200, height: 1600 }))

    const response = await fetch(`${server.url}/api/media/${imageKey}`, { headers: { Authorization: `Bearer ${owner.token}` } })

    expect(await sharp(await response.bytes()).metadata()).toMatchObject({ width: 1600, height: 800 })
  })

  it('refuses a file that is not an image', async () => {
    const { owner } = await createBusiness(server)

    expect((await owner.post('/api/item-images', buildUploadForm('text', 'item.jpg'))).body.code).toBe('unreadable_file')
  })

  it('refuses a sixth image', async () => {
    const { owner } = await createBusiness(server)
    const imageKeys = await Promise.all([1, 2, 3, 4, 5, 6].map(() => uploadItemImage(owner)))

    expect((await owner.post('/api/items', { name: 'Tea', price: '1', imageKeys })).status).toBe(400)
  })

  it('does not find the image of another business', async () => {
    const { owner } = await createBusiness(server)
    const { owner: otherOwner } = await createBusiness(server)
    const imageKey = await uploadItemImage(otherOwner)

    expect((await owner.post('/api/items', { name: 'Tea', price: '1', imageKeys: [imageKey] })).status).toBe(404)
  })

  it('deletes after a day only the images that no item uses', async () => {
    const { owner } = await createBusiness(server)
    const usedKey = await uploadItemImage(owner)
    const unusedKey = await uploadItemImage(owner)
    await createItem(owner, { imageKeys: [usedKey] })

    server.clock.advanceTime({ hours: 25 })
    await server.runRecurringJob('delete-unused-item-images')

    expect((await owner.get(`/api/media/${usedKey}`)).status).toBe(200)
    expect((await owner.get(`/api/media/${unusedKey}`)).status).toBe(404)
  })
})
