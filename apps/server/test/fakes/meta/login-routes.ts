import type { Context } from 'hono'
import { Hono } from 'hono'

import type { GraphEnvironment, GraphState, MetaAccount } from './graph-state.ts'
import { authenticateGraphRequests, buildGraphError, OPERATOR_META_APP } from './graph-state.ts'

/** The server side of Meta's logins. The token of a login is that of its first account. */
export function createLoginRoutes(state: GraphState): Hono<GraphEnvironment> {
  const routes = new Hono<GraphEnvironment>()
  const accountsByToken = new Map<string, MetaAccount[]>()

  function listGrantedAccounts(c: Context): MetaAccount[] {
    const token = c.req.query('input_token') ?? c.req.header('Authorization')?.replace('Bearer ', '')
    return accountsByToken.get(token ?? '') ?? []
  }

  routes.get('/oauth/access_token', (c) => {
    const { code = '', client_secret: clientSecret, fb_exchange_token: shortLivedToken = '' } = c.req.query()
    const accounts = state.accountsByLoginCode.get(code) ?? accountsByToken.get(shortLivedToken)
    if (!accounts || clientSecret !== OPERATOR_META_APP.appSecret) {
      return c.json(buildGraphError(100), 400)
    }
    const token = accounts[0]?.accessToken ?? 'token_without_accounts'
    accountsByToken.set(token, accounts)
    return c.json({ access_token: token, token_type: 'bearer' })
  })

  routes.get('/debug_token', (c) => {
    const targetIds = listGrantedAccounts(c).map(account => account.businessAccountId)
    return c.json({ data: { is_valid: true, user_id: '5500660077', granular_scopes: [{ scope: 'whatsapp_business_management', target_ids: targetIds }] } })
  })

  routes.get('/me/accounts', c => c.json({
    data: listGrantedAccounts(c).map(page => ({ id: page.externalAccountId, name: page.displayName, access_token: page.accessToken })),
  }))

  routes.get('/me/assigned_instagram_accounts', c => c.json({
    data: listGrantedAccounts(c).map(account => ({ id: account.externalAccountId, username: account.username })),
  }))

  routes.on('POST', ['/:phoneNumberId/register', '/:phoneNumberId/smb_app_data'], authenticateGraphRequests(state), async (c) => {
    const { sync_type: step = 'register' } = await c.req.json<{ sync_type?: string }>()
    c.var.account.onboardingSteps.push(step)
    return c.json({ success: true })
  })

  return routes
}
