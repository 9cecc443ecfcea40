import type { PaymentLink } from '@recado/contracts/payments'
import type { QueryKey } from '@tanstack/react-query'

import { patchQueries, patchRow } from '@/lib/cache-patches'
import type { PagedData } from '@/lib/paged-data'
import { upsertPagedItem } from '@/lib/paged-data'

export const PAYMENT_FILTERS = ['created', 'paid', 'flagged', 'expired', 'failed', 'cancelled'] as const
export type PaymentFilter = typeof PAYMENT_FILTERS[number]

export function getPaymentListKey(filter: PaymentFilter | undefined): QueryKey {
  return ['payment-links', 'list', filter ?? 'all']
}

export function getPaymentLinkKey(linkId: string): QueryKey {
  return ['payment-links', 'detail', linkId]
}

function matchesFilter(link: PaymentLink, filter: PaymentFilter | undefined): boolean {
  return filter === 'flagged' ? link.flagReason !== null : filter === undefined || filter === link.status
}

/** Newest first. */
function compareLinks(first: PaymentLink, second: PaymentLink): number {
  return second.createdAt.localeCompare(first.createdAt) || second.id.localeCompare(first.id)
}

export function applyPaymentLink(link: PaymentLink): void {
  patchRow(getPaymentLinkKey(link.id), link)
  for (const filter of [undefined, ...PAYMENT_FILTERS]) {
    const listRules = { isIncluded: matchesFilter(link, filter), compareItems: compareLinks }
    patchQueries<PagedData<PaymentLink>>(getPaymentListKey(filter), data => upsertPagedItem(data, link, listRules))
  }
}
