import { createHmac, randomInt, randomUUID } from 'node:crypto'

import type { ChannelKind } from '@recado/contracts/channels'
import type { MiddlewareHandler } from 'hono'

export const OPERATOR_META_APP = { appId: '100200300400500', appSecret: 'dev_app_secret' }

export interface MetaAccount {
  kind: ChannelKind
  externalAccountId: string
  businessAccountId: string
  displayName: string
  accessToken: string
  appId: string
  appSecret: string
}

export interface SentMessage {
  id: string
  account: MetaAccount
  recipientId: string
  text: string | null
  /** The request body as the adapter sent it. */
  body: Record<string, unknown>
}

export interface GraphState {
  accounts: MetaAccount[]
  sentMessages: SentMessage[]
  onMessageSent?: (message: SentMessage) => void
}

export interface GraphEnvironment {
  Variables: { account: MetaAccount }
}

export function generateGraphId(): string {
  return String(randomInt(1e14, 2e14))
}

export function buildMetaAccount(overrides: Partial<MetaAccount> = {}): MetaAccount {
  return {
    kind: 'whatsapp',
    externalAccountId: generateGraphId(),
    businessAccountId: generateGraphId(),
    displayName: 'Clínica Sol',
    accessToken: `EAA${randomUUID()}`,
    ...OPERATOR_META_APP,
    ...overrides,
  }
}

export function recordSentMessage(state: GraphState, message: SentMessage): void {
  state.sentMessages.push(message)
  state.onMessageSent?.(message)
}

export function buildGraphError(code: number, subcode?: number): object {
  return { error: { message: `(#${code}) Request refused`, type: 'OAuthException', code, error_subcode: subcode } }
}

/** Checks the bearer token and its `appsecret_proof`, and sets `c.var.account`. */
export function authenticateGraphRequests(state: GraphState): MiddlewareHandler<GraphEnvironment> {
  return async (c, next) => {
    const account = state.accounts.find(({ accessToken }) => c.req.header('Authorization') === `Bearer ${accessToken}`)
    if (!account) {
      return c.json(buildGraphError(190), 401)
    }
    const proof = c.req.query('appsecret_proof')
    if (proof && proof !== createHmac('sha256', account.appSecret).update(account.accessToken).digest('hex')) {
      return c.json(buildGraphError(100), 400)
    }
    c.set('account', account)
    return next()
  }
}
