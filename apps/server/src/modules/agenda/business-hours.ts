import type { BusinessHours } from '@recado/contracts/business-hours'
import { businessHours } from '@recado/db/schema'
import { eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery } from '../../infrastructure/queries.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'

const DEFAULT_HOURS: BusinessHours = { weeklyShifts: [[], [], [], [], [], [], []], closedDates: [], minNoticeMin: 60 }

const getHoursQuery = definePreparedQuery(database => database
  .select({ weeklyShifts: businessHours.weeklyShifts, closedDates: businessHours.closedDates, minNoticeMin: businessHours.minNoticeMin })
  .from(businessHours)
  .where(eq(businessHours.businessId, sql.placeholder('businessId')))
  .prepare('get_business_hours'))

/** A business has no shifts until its owner saves some. */
export async function getBusinessHours(context: ServerContext, businessId: string): Promise<BusinessHours> {
  const [hours] = await getHoursQuery(context.database).execute({ businessId })
  return hours ?? DEFAULT_HOURS
}

export async function saveBusinessHours(context: ServerContext, businessId: string, input: BusinessHours): Promise<BusinessHours> {
  const hours = { ...input, closedDates: [...new Set(input.closedDates)].toSorted() }
  await context.database.insert(businessHours).values({ ...hours, businessId }).onConflictDoUpdate({ target: businessHours.businessId, set: hours })
  invalidateResource(context, getBusinessRoom(businessId), 'business-hours')
  return hours
}
