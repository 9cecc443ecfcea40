import type { Onboarding } from '@recado/contracts/onboarding'
import { assistantProfiles, channels, knowledgeDocuments, simulatorUsage } from '@recado/db/schema'
import { and, eq, ne } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'

export async function getOnboarding({ database }: ServerContext, businessId: string): Promise<Onboarding> {
  const steps = {
    profile: await database.$count(assistantProfiles, eq(assistantProfiles.businessId, businessId)) > 0,
    knowledge: await database.$count(knowledgeDocuments, eq(knowledgeDocuments.businessId, businessId)) > 0,
    simulator: await database.$count(simulatorUsage, eq(simulatorUsage.businessId, businessId)) > 0,
    // A channel with an error has a banner of its own.
    channel: await database.$count(channels, and(eq(channels.businessId, businessId), ne(channels.status, 'disconnected'))) > 0,
  }
  return { steps, isComplete: Object.values(steps).every(Boolean) }
}
