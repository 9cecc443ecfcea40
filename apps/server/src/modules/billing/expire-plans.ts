import { PLAN_WARNING_DAYS } from '@recado/contracts/billing'
import { PLAN_LIMITS } from '@recado/contracts/plans'
import type { BusinessRow } from '@recado/db/schema'
import { businesses } from '@recado/db/schema'
import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { max } from 'date-fns/max'
import { lte } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { lockBusiness } from '../businesses/businesses.ts'
import { savePlanChanges } from '../businesses/plan.ts'
import { emailOwners } from '../notifications/notifications.ts'
import { changePlan } from './change-plan.ts'

// After downtime the warning can be late, and the owner still needs time to act on it.
const MIN_NOTICE_HOURS = 24

async function sendPlanEmail(context: ServerContext, { id, name, locale, timezone }: BusinessRow, kind: 'warning' | 'expired', expiresAt: Date): Promise<void> {
  const date = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: timezone }).format(expiresAt)
  const values = { name, date, replyCount: PLAN_LIMITS.free.aiReplyCount }
  const subject = translateText(locale, `billing:${kind}.subject`, values)
  const paragraphs = [translateText(locale, `billing:${kind}.effect`, values), translateText(locale, `billing:${kind}.remedy`)]
  await emailOwners(context, id, { subject, heading: subject, paragraphs })
}

async function warnOrExpirePlan(transactionContext: ServerContext, businessId: string): Promise<void> {
  const business = await lockBusiness(transactionContext, businessId)
  const { planExpiresAt, planWarnedAt } = business
  const now = transactionContext.clock.now()
  // A payment can have extended the plan since it was selected.
  if (!planExpiresAt || planExpiresAt > addDays(now, PLAN_WARNING_DAYS)) {
    return
  }
  const downgradeAt = max([planExpiresAt, addHours(planWarnedAt ?? now, MIN_NOTICE_HOURS)])
  if (!planWarnedAt) {
    await savePlanChanges(transactionContext, businessId, { planWarnedAt: now, planExpiresAt: downgradeAt })
    await sendPlanEmail(transactionContext, business, 'warning', downgradeAt)
  }
  else if (downgradeAt <= now) {
    await changePlan(transactionContext, business, { plan: 'free', planExpiresAt: null })
    await sendPlanEmail(transactionContext, business, 'expired', downgradeAt)
  }
}

export async function expirePlans(context: ServerContext): Promise<void> {
  const expiringBusinesses = await context.database
    .select({ id: businesses.id })
    .from(businesses)
    .where(lte(businesses.planExpiresAt, addDays(context.clock.now(), PLAN_WARNING_DAYS)))
  for (const { id } of expiringBusinesses) {
    await runInTransaction(context, transactionContext => warnOrExpirePlan(transactionContext, id))
      .catch((error: unknown) => context.logger.error({ error, businessId: id }, 'Expiring a plan failed'))
  }
}
