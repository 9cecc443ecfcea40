import type { BusinessHours } from '@recado/contracts/business-hours'
import { businessHours } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'

const DEFAULT_HOURS: BusinessHours = { weeklyShifts: [[], [], [], [], [], [], []], closedDates: [], minNoticeMin: 60 }

/** A business has no shifts until its owner saves some. */
export async function getBusinessHours(context: ServerContext, businessId: string): Promise<BusinessHours> {
  const { weeklyShifts, closedDates, minNoticeMin } = businessHours
  const [hours] = await context.database.select({ weeklyShifts, closedDates, minNoticeMin }).from(businessHours).where(eq(businessHours.businessId, businessId))
  return hours ?? DEFAULT_HOURS
}

export async function saveBusinessHours(context: ServerContext, businessId: string, input: BusinessHours): Promise<BusinessHours> {
  const hours = { ...input, closedDates: [...new Set(input.closedDates)].toSorted() }
  await context.database.insert(businessHours).values({ ...hours, businessId }).onConflictDoUpdate({ target: businessHours.businessId, set: hours })
  invalidateResource(context, getBusinessRoom(businessId), 'business-hours')
  return hours
}
