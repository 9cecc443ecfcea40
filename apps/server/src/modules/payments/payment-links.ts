import type { Page } from '@recado/contracts/common'
import type { Payer, PaymentLink, PaymentLinkQuery } from '@recado/contracts/payments'
import type { PaymentLinkRow } from '@recado/db/schema'
import { customers, paymentLinks } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { CUSTOMER_SUMMARY_COLUMNS } from '../customers/customer-serialization.ts'
import { lockCustomer } from '../customers/customers.ts'

export interface LinkDetails extends PaymentLinkRow {
  customer: Payer
}

const LINK_KEYSET: Keyset<LinkDetails> = {
  columns: [paymentLinks.createdAt, paymentLinks.id],
  direction: 'desc',
  getValues: link => [link.createdAt, link.id],
}

export function getShareUrl({ config }: ServerContext, link: Pick<PaymentLinkRow, 'token'>): string {
  return `${config.PUBLIC_URL}/pay/${link.token}`
}

/** A link stops taking payments at `expiresAt`, even before the expiry job has changed its status. */
export function isLinkOpen(link: PaymentLinkRow, now: Date): boolean {
  return link.status === 'created' && link.expiresAt > now
}

export function serializePaymentLink(context: ServerContext, link: LinkDetails): PaymentLink {
  return {
    id: link.id,
    businessId: link.businessId,
    customerId: link.customerId,
    customer: link.customer,
    provider: link.provider,
    amount: link.amount,
    receivedAmount: link.receivedAmount,
    refundedAmount: link.refundedAmount,
    currency: link.currency,
    description: link.description,
    externalId: link.externalId,
    url: link.url,
    shareUrl: getShareUrl(context, link),
    status: link.status,
    failureReason: link.failureReason,
    flagReason: link.flagReason,
    isProcessing: link.processingId !== null,
    expiresAt: link.expiresAt.toISOString(),
    paidAt: link.paidAt?.toISOString() ?? null,
    createdAt: link.createdAt.toISOString(),
    rowVersion: link.rowVersion,
  }
}

export function buildLinkIdCondition(businessId: string, linkId: string): SQL | undefined {
  return and(eq(paymentLinks.businessId, businessId), eq(paymentLinks.id, linkId))
}

/** Newest first. */
async function selectLinks(context: ServerContext, condition: SQL | undefined, limit = 1): Promise<LinkDetails[]> {
  return context.database
    .select({ ...getTableColumns(paymentLinks), customer: CUSTOMER_SUMMARY_COLUMNS })
    .from(paymentLinks)
    .innerJoin(customers, eq(customers.id, paymentLinks.customerId))
    .where(condition)
    .orderBy(...buildSortOrder(LINK_KEYSET))
    .limit(limit)
}

export async function findLinkByToken(context: ServerContext, token: string): Promise<LinkDetails | undefined> {
  const [link] = await selectLinks(context, eq(paymentLinks.token, token))
  return link
}

export async function findLinkByIdempotencyKey(
  context: ServerContext,
  businessId: string,
  idempotencyKey: string | undefined,
): Promise<LinkDetails | undefined> {
  if (!idempotencyKey) {
    return undefined
  }
  const [link] = await selectLinks(context, and(eq(paymentLinks.businessId, businessId), eq(paymentLinks.idempotencyKey, idempotencyKey)))
  return link
}

export async function findLink(context: ServerContext, businessId: string, linkId: string): Promise<LinkDetails | undefined> {
  const [link] = await selectLinks(context, buildLinkIdCondition(businessId, linkId))
  return link
}

export async function getLinkDetails(context: ServerContext, businessId: string, linkId: string): Promise<LinkDetails> {
  const links = await selectLinks(context, buildLinkIdCondition(businessId, linkId))
  return requireRow(links, 'Payment link', linkId)
}

/** Locks the link's payer and returns the link as it is under that lock. */
export async function lockLink(transactionContext: ServerContext, businessId: string, linkId: string): Promise<LinkDetails> {
  const { customerId } = await getLinkDetails(transactionContext, businessId, linkId)
  await lockCustomer(transactionContext, businessId, customerId)
  return getLinkDetails(transactionContext, businessId, linkId)
}

export async function getPaymentLink(context: ServerContext, businessId: string, linkId: string): Promise<PaymentLink> {
  return serializePaymentLink(context, await getLinkDetails(context, businessId, linkId))
}

export async function listPaymentLinks(context: ServerContext, businessId: string, query: PaymentLinkQuery): Promise<Page<PaymentLink>> {
  const condition = and(
    eq(paymentLinks.businessId, businessId),
    query.status ? eq(paymentLinks.status, query.status) : undefined,
    query.flagged ? isNotNull(paymentLinks.flagReason) : undefined,
    query.customerId ? eq(paymentLinks.customerId, query.customerId) : undefined,
    buildCursorCondition(LINK_KEYSET, query.cursor),
  )
  const links = await selectLinks(context, condition, query.limit + 1)
  return buildPage(LINK_KEYSET, links, query.limit, link => serializePaymentLink(context, link))
}
