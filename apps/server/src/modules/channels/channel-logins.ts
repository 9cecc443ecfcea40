import type { Channel, ChannelLogin, ChannelLoginInput } from '@recado/contracts/channels'
import { channelLogins } from '@recado/db/schema'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt, lte } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { decryptSecret, encryptSecret } from '../../infrastructure/encryption.ts'
import { getOnlyRow, requireRow } from '../../infrastructure/queries.ts'
import type { GrantedAccount } from '../../integrations/meta/meta-login.ts'
import { connectChannel } from './connect-channel.ts'
import { convertGraphErrors } from './graph-errors.ts'
import { getRedirectUri } from './login-url.ts'

const LOGIN_TTL_MINUTES = 15

/** Exchanges a login's code. The tokens stay on the server, and the response names only the accounts. */
export async function createChannelLogin(context: ServerContext, businessId: string, { kind, code }: ChannelLoginInput): Promise<ChannelLogin> {
  const { config, integrations } = context
  const accounts = await convertGraphErrors(integrations.metaLogin.listGrantedAccounts(kind, code, getRedirectUri(config)), 'channel_login_failed')
  if (accounts.length === 0) {
    throw new ApiError('no_account_granted', `The login granted no account of kind ${kind}`)
  }
  const { id } = getOnlyRow(await context.database
    .insert(channelLogins)
    .values({
      businessId,
      accountsRef: encryptSecret(config.ENCRYPTION_KEY, JSON.stringify(accounts)),
      expiresAt: addMinutes(context.clock.now(), LOGIN_TTL_MINUTES),
    })
    .returning({ id: channelLogins.id }))
  return { id, accounts: accounts.map(({ externalAccountId, displayName, handle }) => ({ externalAccountId, displayName, handle })) }
}

async function getGrantedAccount(context: ServerContext, businessId: string, loginId: string, externalAccountId: string): Promise<GrantedAccount> {
  const logins = await context.database
    .select()
    .from(channelLogins)
    .where(and(eq(channelLogins.businessId, businessId), eq(channelLogins.id, loginId), gt(channelLogins.expiresAt, context.clock.now())))
  const accounts: GrantedAccount[] = JSON.parse(decryptSecret(context.config.ENCRYPTION_KEY, requireRow(logins, 'Channel login', loginId).accountsRef))
  return requireRow(accounts.filter(account => account.externalAccountId === externalAccountId), 'Account', externalAccountId)
}

export async function connectGrantedAccount(context: ServerContext, businessId: string, loginId: string, externalAccountId: string): Promise<Channel> {
  const { metaLogin } = context.integrations
  const account = await getGrantedAccount(context, businessId, loginId, externalAccountId)
  const registration = account.kind === 'whatsapp' ? await convertGraphErrors(metaLogin.registerNumber(account), 'channel_login_failed') : null
  const channel = await connectChannel(context, businessId, account)
  // The history arrives as webhooks, which need the channel to exist.
  if (registration?.hasHistory) {
    await metaLogin.requestHistory(account).catch(error => context.logger.warn({ error, channelId: channel.id }, 'Requesting the WhatsApp history failed'))
  }
  await context.database.delete(channelLogins).where(eq(channelLogins.id, loginId))
  return channel
}

export async function deleteExpiredLogins(context: ServerContext): Promise<void> {
  await context.database.delete(channelLogins).where(lte(channelLogins.expiresAt, context.clock.now()))
}
