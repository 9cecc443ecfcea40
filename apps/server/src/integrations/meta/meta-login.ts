import { randomInt } from 'node:crypto'

import type { ChannelCredentials, ChannelKind, LoginAccount } from '@recado/contracts/channels'
import { z } from 'zod'

import type { GraphAccess, GraphClient } from './graph-client.ts'
import { accountProfileSchema } from './messenger-adapter.ts'
import { listPhoneNumbers } from './whatsapp-adapter.ts'

export type GrantedAccount = LoginAccount & ChannelCredentials & { metaUserId?: string }

export interface MetaLogin {
  /** Exchanges the code of a finished login for the accounts that the person granted. */
  listGrantedAccounts: (kind: ChannelKind, code: string, redirectUri: string) => Promise<GrantedAccount[]>
  /** Registers a new number with the Cloud API. A number of the WhatsApp Business app is registered already, and has history. */
  registerNumber: (account: GrantedAccount) => Promise<{ hasHistory: boolean }>
  /** Meta allows this once, within 24 hours of the login, and answers with `history` webhooks. */
  requestHistory: (account: GrantedAccount) => Promise<void>
}

const tokenSchema = z.object({ access_token: z.string() })
const pageSchema = tokenSchema.extend({ id: z.string(), name: z.string() })
const tokenDetailsSchema = z.object({
  /** Meta's data deletion callback names a person by this id. */
  user_id: z.string().optional(),
  granular_scopes: z.array(z.object({ scope: z.string(), target_ids: z.array(z.string()).default([]) })).default([]),
})
const numberStateSchema = z.object({ is_on_biz_app: z.boolean().default(false), platform_type: z.string().optional() })

export function createMetaLogin(graphClient: GraphClient, { appId, appSecret }: { appId: string, appSecret: string }): MetaLogin {
  const appAccess = { accessToken: `${appId}|${appSecret}`, appSecret }

  async function requestAccess(grant: Record<string, string>): Promise<GraphAccess> {
    const query = { ...grant, client_id: appId, client_secret: appSecret }
    const token = await graphClient.sendRequest({ path: '/oauth/access_token', query, responseSchema: tokenSchema })
    return { accessToken: token.access_token, appSecret }
  }

  async function fetchTokenDetails(accessToken: string): Promise<z.infer<typeof tokenDetailsSchema>> {
    const responseSchema = z.object({ data: tokenDetailsSchema })
    const { data } = await graphClient.sendRequest({ path: '/debug_token', query: { input_token: accessToken }, access: appAccess, responseSchema })
    return data
  }

  /** The account ids come from the token, so nothing that the browser reports is trusted. */
  async function listWhatsAppAccounts(code: string): Promise<GrantedAccount[]> {
    const access = await requestAccess({ code })
    const { accessToken } = access
    const tokenDetails = await fetchTokenDetails(accessToken)
    const businessAccountIds = tokenDetails.granular_scopes.find(({ scope }) => scope === 'whatsapp_business_management')?.target_ids ?? []
    const accounts: GrantedAccount[] = []
    for (const businessAccountId of businessAccountIds) {
      const phoneNumbers = await listPhoneNumbers(graphClient, access, businessAccountId)
      accounts.push(...phoneNumbers.map((phoneNumber): GrantedAccount => ({ ...phoneNumber, kind: 'whatsapp', businessAccountId, accessToken })))
    }
    return accounts
  }

  /** Page tokens do not expire when they derive from a long-lived user token. */
  async function listPages(code: string, redirectUri: string): Promise<GrantedAccount[]> {
    const { accessToken } = await requestAccess({ code, redirect_uri: redirectUri })
    const access = await requestAccess({ grant_type: 'fb_exchange_token', fb_exchange_token: accessToken })
    const pages = await graphClient.listItems({ path: '/me/accounts', query: { fields: 'id,name,access_token' }, access, responseSchema: pageSchema })
    return pages.map(page => ({ kind: 'messenger', externalAccountId: page.id, displayName: page.name, handle: null, accessToken: page.access_token }))
  }

  async function listInstagramAccounts(code: string, redirectUri: string): Promise<GrantedAccount[]> {
    const access = await requestAccess({ code, redirect_uri: redirectUri })
    const query = { fields: 'id,username' }
    const profiles = await graphClient.listItems({ path: '/me/assigned_instagram_accounts', query, access, responseSchema: accountProfileSchema })
    return profiles.map(profile => ({ ...profile, kind: 'instagram', accessToken: access.accessToken }))
  }

  const accountListers = { whatsapp: listWhatsAppAccounts, messenger: listPages, instagram: listInstagramAccounts }
  return {
    async listGrantedAccounts(kind, code, redirectUri) {
      const accounts = await accountListers[kind](code, redirectUri)
      const tokenDetails = accounts[0] && await fetchTokenDetails(accounts[0].accessToken)
      return accounts.map(account => ({ ...account, metaUserId: tokenDetails?.user_id }))
    },
    async registerNumber({ externalAccountId, accessToken }) {
      const access = { accessToken, appSecret }
      const path = `/${externalAccountId}`
      const state = await graphClient.sendRequest({ path, query: { fields: 'is_on_biz_app,platform_type' }, access, responseSchema: numberStateSchema })
      if (!state.is_on_biz_app && state.platform_type !== 'CLOUD_API') {
        const body = { messaging_product: 'whatsapp', pin: String(randomInt(100_000, 1_000_000)) }
        await graphClient.sendRequest({ method: 'POST', path: `${path}/register`, body, access, responseSchema: z.unknown() })
      }
      return { hasHistory: state.is_on_biz_app }
    },
    async requestHistory({ externalAccountId, accessToken }) {
      const access = { accessToken, appSecret }
      for (const syncType of ['smb_app_state_sync', 'history']) {
        const body = { messaging_product: 'whatsapp', sync_type: syncType }
        await graphClient.sendRequest({ method: 'POST', path: `/${externalAccountId}/smb_app_data`, body, access, responseSchema: z.unknown() })
      }
    },
  }
}
