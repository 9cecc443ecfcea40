import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import type { Source } from '@recado/contracts/sources'
import type { BusinessRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import type { ChatTurn, ReferenceSource } from '../../integrations/ai/responder.ts'
import { buildInstructions } from './prompt.ts'

const EXCERPT_LENGTH = 300

export interface Reply {
  text: string
  sources: Source[]
}

function listSources(business: BusinessRow, profile: AssistantProfile): ReferenceSource[] {
  if (!profile.guidelines) {
    return []
  }
  return [{ id: 'S1', kind: 'guidelines', title: translateText(business.locale, 'assistant:guidelinesTitle'), text: profile.guidelines }]
}

export async function draftReply(context: ServerContext, business: BusinessRow, profile: AssistantProfile, turns: ChatTurn[]): Promise<Reply> {
  const sources = listSources(business, profile)
  const draft = await context.integrations.responder.generateReply({ instructions: buildInstructions(business, profile, sources), sources, turns })
  if (!draft.text) {
    throw new Error('The responder returned an empty text')
  }
  return {
    text: draft.text,
    sources: sources
      .filter(source => draft.citedSourceIds.includes(source.id))
      .map(({ kind, title, text }) => ({ kind, title, excerpt: text.slice(0, EXCERPT_LENGTH).toWellFormed() })),
  }
}
