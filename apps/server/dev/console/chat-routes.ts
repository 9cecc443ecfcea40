import { MEDIA_KINDS } from '@recado/contracts/media'
import { businesses, channels } from '@recado/db/schema'
import { eq, ne } from 'drizzle-orm'
import { Hono } from 'hono'
import { z } from 'zod'

import { ApiError } from '../../src/http/errors.ts'
import type { ServerContext } from '../../src/infrastructure/context.ts'
import { VOICE_NOTE_BYTES } from '../../test/factories/media.ts'
import type { FakeServices } from '../../test/fakes/fake-services.ts'
import type { CustomerFile } from '../../test/fakes/meta/customer-messages.ts'
import { buildButtonTapWebhook, buildExternalReplyWebhook, buildReadWebhook, prepareCustomerWebhook } from '../../test/fakes/meta/customer-messages.ts'
import type { MetaAccount } from '../../test/fakes/meta/graph-state.ts'
import { postWebhook } from '../../test/fakes/meta/webhook-delivery.ts'
import { DEMO_ACCOUNTS } from '../fixtures.ts'
import { standInResponder } from '../responder/stand-in-responder.ts'
import { drawSamplePhoto } from '../seed/sample-photo.ts'
import type { ConsoleChannel, TranscriptEntry } from './chat-page.ts'
import { renderChatPage, renderTranscript } from './chat-page.ts'

const customerSchema = z.object({
  accountId: z.string().default(DEMO_ACCOUNTS.whatsapp.externalAccountId),
  name: z.string().default('Sofía Marín'),
  senderId: z.string().default('5215555550199'),
})
const textFormSchema = customerSchema.extend({ text: z.string().default('') })
const messageFormSchema = textFormSchema.extend({
  file: z.file().min(1).optional().catch(undefined),
  sample: z.enum(['audio', 'image']).optional(),
  phrase: z.string().optional(),
})

async function createSampleFile(sample: 'audio' | 'image'): Promise<File> {
  return sample === 'audio'
    ? new File([VOICE_NOTE_BYTES], 'note.ogg', { type: 'audio/ogg' })
    : new File([await drawSamplePhoto()], 'photo.jpg', { type: 'image/jpeg' })
}

async function readCustomerFile(file: File): Promise<CustomerFile & { mime: string }> {
  return { type: MEDIA_KINDS.find(kind => file.type.startsWith(kind)) ?? 'document', bytes: await file.bytes(), fileName: file.name, mime: file.type }
}

function listConsoleChannels({ database }: ServerContext): Promise<ConsoleChannel[]> {
  return database
    .select({ accountId: channels.externalAccountId, kind: channels.kind, businessName: businesses.name })
    .from(channels)
    .innerJoin(businesses, eq(businesses.id, channels.businessId))
    .where(ne(channels.status, 'disconnected'))
    .orderBy(businesses.name, channels.createdAt)
}

/** Stands in for the customer's phone: it posts signed webhooks and shows what the fake Graph server receives. */
export function createChatRoutes(context: ServerContext, { meta }: FakeServices): Hono {
  const routes = new Hono()
  const server = { url: context.config.PUBLIC_URL }
  const transcript: TranscriptEntry[] = []

  function requireAccount(accountId: string): MetaAccount {
    const account = meta.state.accounts.find(({ externalAccountId }) => externalAccountId === accountId)
    if (!account) {
      throw new ApiError('not_found', `The fake Graph server has no account ${accountId}`)
    }
    return account
  }

  meta.state.onMessageSent = (message) => {
    const { id: messageId, account, recipientId, text, buttons, body, fileId = '' } = message
    const sentFile = meta.state.files.get(fileId)
    const file = sentFile && { url: `${meta.url}/cdn/${fileId}`, mime: sentFile.type }
    transcript.push({
      accountId: account.externalAccountId,
      senderId: recipientId,
      author: 'business',
      text,
      file,
      messageId,
      buttons,
      isTemplate: body.type === 'template',
    })
    postWebhook(server, buildReadWebhook(message)).catch(error => context.logger.warn({ error }, 'Posting a stand-in status webhook failed'))
  }

  routes.get('/', async (c) => {
    const hasStandIn = context.integrations.responder === standInResponder
    return c.html(renderChatPage(customerSchema.parse(c.req.query()), await listConsoleChannels(context), { hasStandIn }))
  })

  routes.get('/transcript', (c) => {
    const { accountId, senderId } = customerSchema.parse(c.req.query())
    return c.html(renderTranscript(transcript.filter(entry => entry.accountId === accountId && entry.senderId === senderId)))
  })

  routes.post('/messages', async (c) => {
    const { text: typedText, phrase, file: uploadedFile, sample, ...customer } = messageFormSchema.parse(await c.req.parseBody())
    const text = phrase ?? typedText
    const attachment = sample ? await createSampleFile(sample) : uploadedFile
    const file = attachment && await readCustomerFile(attachment)
    if (text || file) {
      transcript.push({ ...customer, author: 'customer', text, file: file && { url: meta.addFile(file.bytes).url, mime: file.mime } })
      await postWebhook(server, prepareCustomerWebhook(meta, {
        channel: requireAccount(customer.accountId),
        from: customer.senderId,
        name: customer.name,
        text,
        file,
      }))
    }
    return c.redirect(`/dev?${new URLSearchParams(customer)}`)
  })

  routes.post('/messages/:messageId/buttons/:index', async (c) => {
    const message = meta.state.sentMessages.find(({ id }) => id === c.req.param('messageId'))
    const button = message?.buttons?.[Number(c.req.param('index'))]
    if (!message || !button) {
      return c.notFound()
    }
    transcript.push({ accountId: message.account.externalAccountId, senderId: message.recipientId, author: 'customer', text: button.title })
    await postWebhook(server, buildButtonTapWebhook(message, button))
    return c.body(null, 204)
  })

  routes.post('/echoes', async (c) => {
    const { text, ...customer } = textFormSchema.parse(await c.req.parseBody())
    if (text) {
      transcript.push({ ...customer, author: 'business', text })
      await postWebhook(server, buildExternalReplyWebhook({ channel: requireAccount(customer.accountId), from: customer.senderId }, text))
    }
    return c.redirect(`/dev?${new URLSearchParams(customer)}`)
  })

  return routes
}
