import { createHmac } from 'node:crypto'

import { OPT_OUT_TAG } from '@recado/contracts/customer-tags'
import type { CustomerRow } from '@recado/db/schema'
import { retainedOptOuts } from '@recado/db/schema'
import { and, eq, inArray } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { addOptOutTag } from './customer-tags.ts'

/** Keyed, because a plain hash of a phone number can be reversed by enumeration. */
function hashPhoneKey({ config }: ServerContext, businessId: string, phoneKey: string): string {
  return createHmac('sha256', config.ENCRYPTION_KEY).update(`opt-out:${businessId}:${phoneKey}`).digest('hex')
}

/** Keeps the opt-out, if any, of a customer whose phone is about to be deleted. */
export async function retainOptOut(transactionContext: ServerContext, { businessId, phoneKey, tags }: CustomerRow): Promise<void> {
  if (phoneKey && tags.includes(OPT_OUT_TAG)) {
    const phoneHash = hashPhoneKey(transactionContext, businessId, phoneKey)
    await transactionContext.database.insert(retainedOptOuts).values({ businessId, phoneHash }).onConflictDoNothing()
  }
}

/** Converts the retained opt-out of each customer's phone back into the tag. Call it in every transaction that writes a `phoneKey`. */
export async function restoreOptOuts(
  transactionContext: ServerContext,
  businessId: string,
  savedCustomers: Pick<CustomerRow, 'id' | 'phoneKey'>[],
): Promise<void> {
  const candidates = savedCustomers.flatMap(({ id, phoneKey }) => phoneKey ? [{ id, phoneHash: hashPhoneKey(transactionContext, businessId, phoneKey) }] : [])
  if (candidates.length === 0) {
    return
  }
  const optOuts = await transactionContext.database
    .delete(retainedOptOuts)
    .where(and(eq(retainedOptOuts.businessId, businessId), inArray(retainedOptOuts.phoneHash, candidates.map(candidate => candidate.phoneHash))))
    .returning()
  const optedOutHashes = new Set(optOuts.map(optOut => optOut.phoneHash))
  for (const { id } of candidates.filter(candidate => optedOutHashes.has(candidate.phoneHash))) {
    await addOptOutTag(transactionContext, businessId, id)
  }
}
