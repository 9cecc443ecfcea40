import { randomUUID } from 'node:crypto'

import { Hono } from 'hono'

import type { JsonBody } from '../../api-client.ts'
import type { GraphEnvironment, GraphState } from './graph-state.ts'
import { authenticateGraphRequests, buildGraphError, recordSentMessage, storeFile } from './graph-state.ts'
import type { ReceivedContent } from './template-messages.ts'
import { renderTemplateRequest } from './template-messages.ts'

const MAX_TEXT_LENGTH = 4096
const MEDIA_TYPE_PATTERN = /^(?:image\/(?:jpeg|png)|audio\/(?:aac|amr|mpeg|mp4|ogg)|video\/(?:mp4|3gpp)|text\/plain|application\/(?:pdf|msword|vnd\.))/

function readFreeFormContent(body: JsonBody): ReceivedContent {
  const content = body[body.type]
  if (body.type === 'interactive') {
    return { text: content.body.text, buttons: content.action.buttons.map(({ reply }: JsonBody) => ({ title: reply.title, payload: reply.id })) }
  }
  return { text: content.body ?? content.caption ?? null, fileId: content.id }
}

export function createWhatsAppRoutes(state: GraphState): Hono<GraphEnvironment> {
  const routes = new Hono<GraphEnvironment>()
  const requireToken = authenticateGraphRequests(state)

  routes.get('/app', requireToken, c => c.json({ id: c.var.account.appId }))

  routes.get('/:businessAccountId/phone_numbers', requireToken, (c) => {
    const { businessAccountId, externalAccountId, displayName } = c.var.account
    if (c.req.param('businessAccountId') !== businessAccountId) {
      return c.json(buildGraphError(100, 33), 400)
    }
    return c.json({ data: [{ id: externalAccountId, display_phone_number: '+52 55 5555 0100', verified_name: displayName }] })
  })

  routes.post('/:businessAccountId/subscribed_apps', requireToken, c => c.json({ success: true }))

  routes.post('/:phoneNumberId/media', requireToken, async (c) => {
    const { file } = await c.req.parseBody()
    return file instanceof File && MEDIA_TYPE_PATTERN.test(file.type) ? c.json({ id: storeFile(state, file) }) : c.json(buildGraphError(131053), 400)
  })

  routes.post('/:phoneNumberId/messages', requireToken, async (c) => {
    const { account } = c.var
    const body = await c.req.json<JsonBody>()
    const content = body.type === 'template' ? renderTemplateRequest(state, account, body.template) : readFreeFormContent(body)
    if ('graphCode' in content) {
      return c.json(buildGraphError(content.graphCode), 400)
    }
    if (c.req.param('phoneNumberId') !== account.externalAccountId || (content.text ?? '').length > MAX_TEXT_LENGTH) {
      return c.json(buildGraphError(100), 400)
    }
    const id = `wamid.${randomUUID()}`
    const recipientId = body.to?.replace('+', '') ?? body.recipient
    recordSentMessage(state, { ...content, id, account, recipientId, body })
    const contact = body.to ? { input: body.to, wa_id: recipientId } : { input: recipientId, user_id: recipientId }
    return c.json({ messaging_product: 'whatsapp', contacts: [contact], messages: [{ id }] })
  })

  return routes
}
