import { describe, expect, it } from 'vitest'

import { createCampaign, createCampaignBusiness } from '../../../test/factories/campaigns.ts'
import { createItem, uploadItemImage } from '../../../test/factories/catalog.ts'
import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createConversation } from '../../../test/factories/conversations.ts'
import { buildImageBytes, uploadMedia } from '../../../test/factories/media.ts'
import { createApprovedTemplate } from '../../../test/factories/templates.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { listStoredFiles } from '../../../test/stored-files.ts'

const server = await setUpServer()

async function deleteUnusedMediaAfter(days) {
  server.clock.advanceTime({ days })
  await server.runRecurringJob('delete-unused-media')
  await server.runJobs('delete-media-files')
}

describe('deleting unused media', () => {
  it.each([[6, 1], [8, 0]])('after %i days leaves %i files of an upload that nothing uses', async (days, fileCount) => {
    const { owner, business } = await createConnectedBusiness(server)
    await uploadMedia(owner, 'Price list')

    await deleteUnusedMediaAfter(days)

    expect(await listStoredFiles(server, business.id)).toHaveLength(fileCount)
  })

  it('keeps the attachment of a message', async () => {
    const { owner, conversation } = await createConversation(server)
    const media = await uploadMedia(owner, 'Price list')
    await owner.post(`/api/conversations/${conversation.id}/messages`, { mediaKey: media.id })

    await deleteUnusedMediaAfter(8)

    expect(await owner.get(`/api/media/${media.id}`)).toMatchObject({ status: 200 })
  })

  it('keeps the image of an item', async () => {
    const { owner } = await createConnectedBusiness(server)
    const imageKey = await uploadItemImage(owner)
    await createItem(owner, { imageKeys: [imageKey] })

    await deleteUnusedMediaAfter(8)

    expect(await owner.get(`/api/media/${imageKey}`)).toMatchObject({ status: 200 })
  })

  it.each(['template', 'campaign'])('keeps the header of a %s', async (headerName) => {
    const { owner, channel } = await createCampaignBusiness(server)
    const headers = { template: await uploadMedia(owner, await buildImageBytes()), campaign: await uploadMedia(owner, await buildImageBytes()) }
    const template = await createApprovedTemplate(server, { owner, channel }, { name: 'offer', headerType: 'image', mediaKey: headers.template.id })
    await createCampaign(owner, template, { mediaKey: headers.campaign.id })

    await deleteUnusedMediaAfter(8)

    expect(await owner.get(`/api/media/${headers[headerName].id}`)).toMatchObject({ status: 200 })
  })
})
