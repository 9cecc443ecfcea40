import type { BusinessRow } from '@recado/db/schema'
import { businesses } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'

type PlanChanges = Partial<Pick<BusinessRow, 'plan' | 'planExpiresAt' | 'planWarnedAt' | 'keptChannelId'>>

export async function savePlanChanges(context: ServerContext, businessId: string, changes: PlanChanges): Promise<void> {
  await context.database.update(businesses).set(changes).where(eq(businesses.id, businessId))
  invalidateResource(context, getBusinessRoom(businessId), 'account')
  invalidateResource(context, getOwnerRoom(businessId), 'dashboard')
}
