import type { AssistantProfile, AssistantProfileInput } from '@recado/contracts/assistant-profile'
import type { Locale } from '@recado/contracts/businesses'
import { assistantProfiles, businesses } from '@recado/db/schema'
import { eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { definePreparedQuery, requireRow } from '../../infrastructure/queries.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'

// Ingestion reads the handoff keywords for every inbound message.
const getProfileQuery = definePreparedQuery(database => database
  .select({ locale: businesses.locale, row: assistantProfiles })
  .from(businesses)
  .leftJoin(assistantProfiles, eq(assistantProfiles.businessId, businesses.id))
  .where(eq(businesses.id, sql.placeholder('businessId')))
  .prepare('get_assistant_profile'))

function buildDefaultProfile(locale: Locale): AssistantProfile {
  return {
    name: translateText(locale, 'assistant:defaultName'),
    tone: 'friendly',
    guidelines: '',
    handoffKeywords: translateText(locale, 'assistant:defaultHandoffKeywords').split(', '),
    collectFields: ['name'],
    categories: translateText(locale, 'assistant:defaultCategories').split(', '),
    canBook: true,
    canTakeOrders: true,
  }
}

export async function getAssistantProfile(context: ServerContext, businessId: string): Promise<AssistantProfile> {
  const { locale, row } = requireRow(await getProfileQuery(context.database).execute({ businessId }), 'Business', businessId)
  if (!row) {
    return buildDefaultProfile(locale)
  }
  const { name, tone, guidelines, handoffKeywords, collectFields, categories, canBook, canTakeOrders } = row
  return { name, tone, guidelines, handoffKeywords, collectFields, categories, canBook, canTakeOrders }
}

export async function saveAssistantProfile(context: ServerContext, businessId: string, profile: AssistantProfileInput): Promise<AssistantProfile> {
  await context.database
    .insert(assistantProfiles)
    .values({ ...profile, businessId })
    .onConflictDoUpdate({ target: assistantProfiles.businessId, set: profile })
  invalidateResource(context, getBusinessRoom(businessId), 'assistant-profile')
  return getAssistantProfile(context, businessId)
}
