import { Hono } from 'hono'

import type { GraphEnvironment, GraphState } from './graph-state.ts'
import { authenticateGraphRequests, buildGraphError } from './graph-state.ts'

/** Reads an account, a customer's profile or a media file by its id. */
export function createNodeRoutes(state: GraphState): Hono<GraphEnvironment> {
  const routes = new Hono<GraphEnvironment>()
  const requireToken = authenticateGraphRequests(state)

  function serveFile(fileId: string): Response {
    const file = state.files.get(fileId)
    return new Response(file, { status: file ? 200 : 404 })
  }

  routes.get('/cdn/:fileId', c => serveFile(c.req.param('fileId')))
  routes.get('/whatsapp-media/:fileId/content', requireToken, c => serveFile(c.req.param('fileId')))

  routes.get('/:nodeId', requireToken, (c) => {
    const { kind, externalAccountId, displayName, username, isOnBusinessApp, messagingTier = 'TIER_100K' } = c.var.account
    const id = c.req.param('nodeId')
    if (id === externalAccountId) {
      const phoneNumber = { id, is_on_biz_app: isOnBusinessApp, whatsapp_business_manager_messaging_limit: messagingTier }
      return c.json(kind === 'whatsapp' ? phoneNumber : { id, name: displayName, username })
    }
    if (state.files.has(id)) {
      return c.json({ id, messaging_product: 'whatsapp', url: new URL(`/whatsapp-media/${id}/content`, c.req.url).href })
    }
    const name = state.profileNames.get(id)
    return name ? c.json({ id, name }) : c.json(buildGraphError(100, 33), 400)
  })

  return routes
}
