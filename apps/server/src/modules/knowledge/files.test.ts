import { knowledgeFiles } from '@recado/db/schema'
import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { simulateQuestion } from '../../../test/factories/assistant.ts'
import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { importKnowledgeFile } from '../../../test/factories/knowledge.ts'
import { buildUploadForm } from '../../../test/factories/media.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()

function uploadFile(member, content = 'Parking is free', fileName = 'parking.txt') {
  return member.post('/api/knowledge-files', buildUploadForm(content, fileName))
}

describe('knowledge files', () => {
  it('refuses a 25 MB PDF without creating a file', async () => {
    const { owner } = await createBusiness(server)

    const response = await uploadFile(owner, Buffer.alloc(25 * 1024 * 1024), 'manual.pdf')

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large', details: { maxMegabytes: 20 } } })
    expect((await owner.get('/api/knowledge-files')).body.items).toEqual([])
  })

  it('refuses an unsupported type', async () => {
    const { owner } = await createBusiness(server)

    expect((await uploadFile(owner, 'a,b', 'prices.xlsx')).status).toBe(415)
  })

  it('accepts one of several concurrent uploads when only one fits in 200 MB', async () => {
    const { owner } = await createBusiness(server)
    const { body: file } = await uploadFile(owner)
    await server.context.database.update(knowledgeFiles).set({ sizeBytes: 200 * 1024 * 1024 - 20 }).where(eq(knowledgeFiles.id, file.id))

    const responses = await Promise.all([uploadFile(owner), uploadFile(owner), uploadFile(owner), uploadFile(owner)])

    expect(responses.map(response => response.status).sort()).toEqual([201, 413, 413, 413])
  })

  it('announces the upload and its result to the owner', async () => {
    const { owner } = await createBusiness(server)
    const { listPayloads } = await connectSocket(server, owner)

    await importKnowledgeFile(server, owner, 'parking.txt', 'Parking is free')

    await expect.poll(() => listPayloads('resource.invalidated').filter(({ resource }) => resource === 'knowledge')).toHaveLength(2)
  })

  it('cites a ready file', async () => {
    const { owner } = await createBusiness(server)
    await importKnowledgeFile(server, owner, 'parking.txt', 'Parking is free')

    expect((await simulateQuestion(owner, 'Is there parking?')).sources).toEqual([{ kind: 'file', title: 'parking.txt', excerpt: 'Parking is free' }])
  })

  it('stops citing a file as soon as it is deleted', async () => {
    const { owner } = await createBusiness(server)
    const file = await importKnowledgeFile(server, owner, 'parking.txt', 'Parking is free')

    await owner.delete(`/api/knowledge-files/${file.id}`)

    expect((await simulateQuestion(owner, 'Is there parking?')).sources).toEqual([])
  })

  it('removes a deleted file from storage', async () => {
    const { owner, business } = await createBusiness(server)
    const { body: file } = await uploadFile(owner)

    await owner.delete(`/api/knowledge-files/${file.id}`)
    await server.runJobs()

    expect(await server.context.integrations.storage.exists(`${business.id}/knowledge/${file.id}`)).toBe(false)
  })

  it('fails a file whose job never finished', async () => {
    const { owner } = await createBusiness(server)
    const { body: file } = await uploadFile(owner)

    server.clock.advanceTime({ hours: 3 })
    await server.runRecurringJob('fail-abandoned-knowledge-files')

    expect((await owner.get(`/api/knowledge-files/${file.id}`)).body.status).toBe('failed')
  })

  it('does not delete the file of another business', async () => {
    const { body: file } = await uploadFile((await createBusiness(server)).owner)
    const { owner } = await createBusiness(server)

    expect((await owner.delete(`/api/knowledge-files/${file.id}`)).status).toBe(404)
  })

  it('refuses an upload by an agent', async () => {
    const { business } = await createBusiness(server)

    expect((await uploadFile(await createAgent(server, business))).status).toBe(403)
  })
})
