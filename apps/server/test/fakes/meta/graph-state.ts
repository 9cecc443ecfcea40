import { createHmac, randomInt, randomUUID } from 'node:crypto'

import type { ChannelKind } from '@recado/contracts/channels'
import type { MiddlewareHandler } from 'hono'

import type { JsonBody } from '../../api-client.ts'

export const OPERATOR_META_APP = { appId: '100200300400500', appSecret: 'dev_app_secret' }

export interface MetaAccount {
  kind: ChannelKind
  externalAccountId: string
  businessAccountId: string
  displayName: string
  accessToken: string
  appId: string
  appSecret: string
  /** Of an Instagram account. */
  username?: string
  /** Whether the WhatsApp number is also used in the WhatsApp Business app. */
  isOnBusinessApp?: boolean
  /** The tier of a WhatsApp number's daily recipient limit, such as `TIER_250`. */
  messagingTier?: string
  /** The registration and synchronization requests for a WhatsApp number, oldest first. */
  onboardingSteps: string[]
}

/** A link or call button has no payload. */
export interface SentButton {
  title: string
  payload?: string
}

export interface SentMessage {
  /** The id under which webhooks name the message. */
  id: string
  account: MetaAccount
  recipientId: string
  text: string | null
  /** Key of the attachment in `GraphState.files`. */
  fileId?: string
  buttons?: SentButton[]
  /** The request body as the adapter sent it. */
  body: Record<string, unknown>
}

/** A template in the form in which Meta lists it. */
export interface GraphTemplate {
  id: string
  businessAccountId: string
  name: string
  language: string
  category: string
  status: string
  rejected_reason?: string
  components: JsonBody[]
}

export interface GraphState {
  templates: GraphTemplate[]
  accounts: MetaAccount[]
  sentMessages: SentMessage[]
  files: Map<string, File>
  /** Names of Instagram and Messenger users by their scoped id. */
  profileNames: Map<string, string>
  accountsByLoginCode: Map<string, MetaAccount[]>
  onMessageSent?: (message: SentMessage) => void
  onTemplateSubmitted?: (template: GraphTemplate) => void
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
    onboardingSteps: [],
    ...OPERATOR_META_APP,
    ...overrides,
  }
}

export function storeFile(state: GraphState, file: File): string {
  const fileId = generateGraphId()
  state.files.set(fileId, file)
  return fileId
}

export function recordSentMessage(state: GraphState, message: SentMessage): void {
  state.sentMessages.push(message)
  state.onMessageSent?.(message)
}

export function buildGraphError(code: number, subcode?: number): object {
  return { error: { message: `(#${code}) Request refused`, type: 'OAuthException', code, error_subcode: subcode } }
}

/** Checks the bearer token and its `appsecret_proof`, and sets `c.var.account`. */
export function authenticateGraphRequests(state: GraphState, scheme = 'Bearer'): MiddlewareHandler<GraphEnvironment> {
  return async (c, next) => {
    const account = state.accounts.find(({ accessToken }) => c.req.header('Authorization') === `${scheme} ${accessToken}`)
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
