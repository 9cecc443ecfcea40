import { Hono } from 'hono'
import { z } from 'zod'

import type { ServerContext } from '../../src/infrastructure/context.ts'
import type { FakeServices } from '../../test/fakes/fake-services.ts'
import { postWebhook } from '../../test/fakes/meta/webhook-delivery.ts'
import { buildStatusWebhook, buildTextWebhook } from '../../test/fakes/meta/whatsapp-webhooks.ts'
import { WHATSAPP_ACCOUNT } from '../fixtures.ts'
import type { TranscriptEntry } from './chat-page.ts'
import { renderChatPage, renderTranscript } from './chat-page.ts'

const customerSchema = z.object({
  name: z.string().default('Sofía Marín'),
  senderId: z.string().default('5215555550199'),
})
const messageFormSchema = customerSchema.extend({ text: z.string() })

/** Stands in for the customer's phone: it posts signed webhooks and shows what the fake Graph server receives. */
export function createChatRoutes(context: ServerContext, fakes: FakeServices): Hono {
  const routes = new Hono()
  const server = { url: context.config.PUBLIC_URL }
  const transcript: TranscriptEntry[] = []

  fakes.meta.state.onMessageSent = ({ id, account, recipientId, text }) => {
    transcript.push({ senderId: recipientId, author: 'business', text })
    postWebhook(server, buildStatusWebhook({ channel: account, id, status: 'read' }))
      .catch(error => context.logger.warn({ error }, 'Posting a stand-in status webhook failed'))
  }

  routes.get('/', c => c.html(renderChatPage(customerSchema.parse(c.req.query()))))

  routes.get('/transcript', (c) => {
    const { senderId } = customerSchema.parse(c.req.query())
    return c.html(renderTranscript(transcript.filter(entry => entry.senderId === senderId)))
  })

  routes.post('/messages', async (c) => {
    const { name, senderId, text } = messageFormSchema.parse(await c.req.parseBody())
    transcript.push({ senderId, author: 'customer', text })
    await postWebhook(server, buildTextWebhook({ channel: WHATSAPP_ACCOUNT, from: senderId, name, text }))
    return c.redirect(`/dev?${new URLSearchParams({ name, senderId })}`)
  })

  return routes
}
