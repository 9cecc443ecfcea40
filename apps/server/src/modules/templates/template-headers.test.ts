import { describe, expect, it } from 'vitest'

import { createConversation } from '../../../test/factories/conversations.ts'
import { uploadMedia } from '../../../test/factories/media.ts'
import { createApprovedTemplate } from '../../../test/factories/templates.ts'
import { listAccountTemplates } from '../../../test/fakes/meta/template-routes.ts'
import { buildVideoBytes } from '../../../test/sample-video.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe.each([
  { headerType: 'video', format: 'VIDEO', bytes: await buildVideoBytes(), fileName: 'tour.mp4', expectedFile: { id: expect.any(String) } },
  {
    headerType: 'document',
    format: 'DOCUMENT',
    bytes: '%PDF-1.4\n%%EOF',
    fileName: 'menu.pdf',
    expectedFile: { id: expect.any(String), filename: 'menu.pdf' },
  },
])('a template with a $headerType header', ({ headerType, format, bytes, fileName, expectedFile }) => {
  async function createHeaderTemplate() {
    const { owner, channel, conversation } = await createConversation(server)
    const { id: mediaKey } = await uploadMedia(owner, bytes, fileName)
    return { owner, channel, conversation, template: await createApprovedTemplate(server, { owner, channel }, { headerType, mediaKey }) }
  }

  it('is submitted with the handle of its sample file', async () => {
    const { channel } = await createHeaderTemplate()

    const [{ components }] = listAccountTemplates(server.meta.state, channel)

    expect(components[0]).toEqual({ type: 'HEADER', format, example: { header_handle: [expect.any(String)] } })
  })

  it('is sent with a typed header parameter', async () => {
    const { owner, channel, conversation, template } = await createHeaderTemplate()

    await owner.post('/api/template-messages', {
      templateId: template.id,
      customerId: conversation.customerId,
      mediaKey: template.mediaKey,
      values: { body_1: 'Bia' },
    })
    await server.runJobs('deliver-messages')

    const [{ body }] = server.meta.listSentMessages(channel)
    expect(body.template.components[0]).toEqual({ type: 'header', parameters: [{ type: headerType, [headerType]: expectedFile }] })
  })
})
