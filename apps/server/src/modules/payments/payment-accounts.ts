import type { Page } from '@recado/contracts/common'
import type { PaymentCredentials, PaymentProviderKind, PaymentProviderStatus } from '@recado/contracts/payment-providers'
import { listProvidersForCurrency, paymentCredentialsSchema } from '@recado/contracts/payment-providers'
import type { PaymentAccountRow } from '@recado/db/schema'
import { paymentAccounts, paymentLinks } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { decryptSecret, encryptSecret } from '../../infrastructure/encryption.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import type { PaymentProvider } from '../../integrations/payments/payment-provider.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { rethrowProviderError } from './provider-errors.ts'

export interface PaymentAccount extends PaymentAccountRow {
  adapter: PaymentProvider
}

function buildAccountCondition(businessId: string, provider?: PaymentProviderKind): SQL | undefined {
  return and(eq(paymentAccounts.businessId, businessId), provider && eq(paymentAccounts.provider, provider))
}

export function getWebhookUrl({ config }: ServerContext, businessId: string, provider: PaymentProviderKind): string {
  return `${config.PUBLIC_URL}/webhooks/payments/${provider}/${businessId}`
}

function buildProviderStatus(context: ServerContext, businessId: string, provider: PaymentProviderKind, account?: PaymentAccountRow): PaymentProviderStatus {
  return {
    provider,
    isConnected: account !== undefined,
    isSandbox: account?.isSandbox ?? false,
    hasSignatureError: account?.hasSignatureError ?? false,
    webhookUrl: getWebhookUrl(context, businessId, provider),
  }
}

export function assertCurrencySupported(provider: PaymentProviderKind, currency: string): void {
  if (!listProvidersForCurrency(currency).includes(provider)) {
    throw new ApiError('currency_not_supported', `Provider ${provider} cannot charge currency ${currency}`, { currency })
  }
}

/** The providers that can charge the business currency, connected or not. */
export async function listPaymentProviders(context: ServerContext, businessId: string): Promise<Page<PaymentProviderStatus>> {
  const { currency } = await getBusiness(context, businessId)
  const accounts = await context.database.select().from(paymentAccounts).where(buildAccountCondition(businessId))
  const items = listProvidersForCurrency(currency)
    .map(provider => buildProviderStatus(context, businessId, provider, accounts.find(account => account.provider === provider)))
  return { items, nextCursor: null }
}

export function decryptCredentials({ config }: ServerContext, account: PaymentAccountRow): PaymentCredentials {
  return paymentCredentialsSchema.parse(JSON.parse(decryptSecret(config.ENCRYPTION_KEY, account.credentialsRef)))
}

export async function findPaymentAccount(context: ServerContext, businessId: string, provider: PaymentProviderKind): Promise<PaymentAccount | undefined> {
  const [account] = await context.database.select().from(paymentAccounts).where(buildAccountCondition(businessId, provider))
  if (!account) {
    return undefined
  }
  return { ...account, adapter: context.integrations.createPaymentProvider(decryptCredentials(context, account)) }
}

/** A provider stays connected when the business changes to a currency that it cannot charge. */
async function findDefaultProvider(context: ServerContext, businessId: string): Promise<PaymentProviderKind | undefined> {
  const { items } = await listPaymentProviders(context, businessId)
  return items.find(status => status.isConnected)?.provider
}

/** Without `provider`, uses the first connected one that can charge the business currency. */
export async function getPaymentAccount(context: ServerContext, businessId: string, provider?: PaymentProviderKind): Promise<PaymentAccount> {
  const selectedProvider = provider ?? await findDefaultProvider(context, businessId)
  const account = selectedProvider && await findPaymentAccount(context, businessId, selectedProvider)
  if (!account) {
    throw new ApiError('payment_provider_not_connected', `The business has no credentials for ${provider ?? 'any provider'}`)
  }
  return account
}

/** Stores the credentials only after the provider has accepted them. */
export async function connectPaymentProvider(context: ServerContext, businessId: string, credentials: PaymentCredentials): Promise<PaymentProviderStatus> {
  const { provider } = credentials
  const { currency } = await getBusiness(context, businessId)
  assertCurrencySupported(provider, currency)
  const recipientId = await context.integrations
    .createPaymentProvider(credentials)
    .connectAccount(currency, getWebhookUrl(context, businessId, provider))
    .catch(error => rethrowProviderError(error, provider))

  const columns = {
    recipientId,
    credentialsRef: encryptSecret(context.config.ENCRYPTION_KEY, JSON.stringify(credentials)),
    isSandbox: provider === 'paypal' && credentials.environment === 'sandbox',
    hasSignatureError: false,
  }
  const rows = await context.database
    .insert(paymentAccounts)
    .values({ ...columns, businessId, provider })
    .onConflictDoUpdate({ target: [paymentAccounts.businessId, paymentAccounts.provider], set: columns })
    .returning()
  invalidateResource(context, getBusinessRoom(businessId), 'payment-providers')
  return buildProviderStatus(context, businessId, provider, getOnlyRow(rows))
}

/** Refused while links are open, because their payments could not be verified without the credentials. */
export async function disconnectPaymentProvider(context: ServerContext, businessId: string, provider: PaymentProviderKind): Promise<void> {
  const linkCount = await context.database.$count(
    paymentLinks,
    and(eq(paymentLinks.businessId, businessId), eq(paymentLinks.status, 'created'), eq(paymentLinks.provider, provider)),
  )
  if (linkCount > 0) {
    throw new ApiError('payment_provider_in_use', `Provider ${provider} has ${linkCount} open payment links`, { linkCount })
  }
  await context.database.delete(paymentAccounts).where(buildAccountCondition(businessId, provider))
  invalidateResource(context, getBusinessRoom(businessId), 'payment-providers')
}

export async function saveSignatureError(context: ServerContext, account: PaymentAccountRow, hasSignatureError: boolean): Promise<void> {
  if (account.hasSignatureError !== hasSignatureError) {
    await context.database.update(paymentAccounts).set({ hasSignatureError }).where(buildAccountCondition(account.businessId, account.provider))
    invalidateResource(context, getBusinessRoom(account.businessId), 'payment-providers')
  }
}
