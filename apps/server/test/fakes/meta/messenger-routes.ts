import { randomUUID } from 'node:crypto'

import { Hono } from 'hono'

import type { JsonBody } from '../../api-client.ts'
import type { GraphEnvironment, GraphState, MetaAccount } from './graph-state.ts'
import { authenticateGraphRequests, buildGraphError, generateGraphId, recordSentMessage, storeFile } from './graph-state.ts'

const INSTAGRAM_ID_ESCAPES: Record<string, string> = { 'Z': 'ZA', '/': 'ZB', '+': 'ZC', '=': 'ZD' }

function encodeInstagramId(prefix: string, itemId: string): string {
  const base64 = Buffer.from(`${prefix}:1:IGMessageID:17840000000000042:340282366841710301:${itemId}`).toString('base64')
  return base64.replaceAll(/[Z/+=]/g, character => INSTAGRAM_ID_ESCAPES[character] ?? character)
}

/** Instagram names one message differently in the send response and in webhooks. */
function generateMessageIds({ kind }: MetaAccount): { responseId: string, webhookId: string } {
  if (kind === 'instagram') {
    const itemId = generateGraphId()
    return { responseId: encodeInstagramId('new_ig_dm_item', itemId), webhookId: encodeInstagramId('ig_dm_item', itemId) }
  }
  const id = `m_${randomUUID()}`
  return { responseId: id, webhookId: id }
}

function isTextTooLong({ kind }: MetaAccount, text = ''): boolean {
  return kind === 'instagram' ? Buffer.byteLength(text) > 1000 : text.length >= 2000
}

/** The Send API of Messenger and Instagram. It passes the requests of WhatsApp accounts on to later routes. */
export function createMessengerRoutes(state: GraphState): Hono<GraphEnvironment> {
  const routes = new Hono<GraphEnvironment>()
  const requireToken = authenticateGraphRequests(state)

  routes.post('/:accountId/message_attachments', requireToken, async (c) => {
    const { filedata } = await c.req.parseBody()
    if (!(filedata instanceof File) || (c.var.account.kind === 'instagram' && /ogg|mpeg|webp/.test(filedata.type))) {
      return c.json(buildGraphError(100, 2018047), 400)
    }
    return c.json({ attachment_id: storeFile(state, filedata) })
  })

  routes.post('/:accountId/messages', requireToken, async (c, next) => {
    const { account } = c.var
    if (account.kind === 'whatsapp') {
      return next()
    }
    const body = await c.req.json<JsonBody>()
    const { text, attachment, quick_replies: buttons } = body.message
    if (c.req.param('accountId') !== account.externalAccountId || isTextTooLong(account, text) || (text && attachment)) {
      return c.json(buildGraphError(100), 400)
    }
    const { responseId, webhookId } = generateMessageIds(account)
    recordSentMessage(state, {
      id: webhookId,
      account,
      recipientId: body.recipient.id,
      text: text ?? null,
      fileId: attachment?.payload.attachment_id,
      buttons,
      body,
    })
    return c.json({ recipient_id: body.recipient.id, message_id: responseId })
  })

  return routes
}
