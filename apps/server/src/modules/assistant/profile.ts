import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import type { Locale } from '@recado/contracts/businesses'
import { assistantProfiles } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { getBusiness } from '../businesses/businesses.ts'

function buildDefaultProfile(locale: Locale): AssistantProfile {
  return {
    name: translateText(locale, 'assistant:defaultName'),
    tone: 'friendly',
    guidelines: '',
    handoffKeywords: translateText(locale, 'assistant:defaultHandoffKeywords').split(', '),
    collectFields: ['name'],
    categories: translateText(locale, 'assistant:defaultCategories').split(', '),
  }
}

export async function getAssistantProfile(context: ServerContext, businessId: string): Promise<AssistantProfile> {
  const [row] = await context.database.select().from(assistantProfiles).where(eq(assistantProfiles.businessId, businessId))
  if (!row) {
    const { locale } = await getBusiness(context, businessId)
    return buildDefaultProfile(locale)
  }
  const { name, tone, guidelines, handoffKeywords, collectFields, categories } = row
  return { name, tone, guidelines, handoffKeywords, collectFields, categories }
}

export async function saveAssistantProfile(context: ServerContext, businessId: string, profile: AssistantProfile): Promise<AssistantProfile> {
  await context.database
    .insert(assistantProfiles)
    .values({ ...profile, businessId })
    .onConflictDoUpdate({ target: assistantProfiles.businessId, set: profile })
  invalidateResource(context, getBusinessRoom(businessId), 'assistant-profile')
  return profile
}
