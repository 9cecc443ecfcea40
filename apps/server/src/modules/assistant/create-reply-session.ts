import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { countKnowledgeCharacters, listAllPassages, searchPassages } from '../knowledge/retrieval.ts'
import { getProposalText } from './agreement.ts'
import type { Dialogue } from './dialogue.ts'
import { listSearchQueries } from './dialogue.ts'
import { addRecordSources } from './record-sources.ts'
import type { ReplySession, ReplySubject } from './reply-session.ts'
import { addSource } from './reply-session.ts'
import { getMissingRequirements } from './requirements.ts'

const KNOWLEDGE_BUDGET_CHARACTERS = 12_000
/** Starts a session with the guidelines, the business's records, and all knowledge or, past the budget, its best passages. */
export async function createReplySession(context: ServerContext, subject: ReplySubject, dialogue: Dialogue): Promise<ReplySession> {
  const { business, profile } = subject
  const hasAllKnowledge = await countKnowledgeCharacters(context, business.id) <= KNOWLEDGE_BUDGET_CHARACTERS
  const session: ReplySession = {
    ...subject,
    hasAllKnowledge,
    missingRequirements: await getMissingRequirements(context, business),
    proposalText: getProposalText(dialogue),
    pendingSummary: null,
    sources: [],
    actions: [],
    cards: [],
    isHandoffRequested: false,
  }
  if (profile.guidelines) {
    addSource(session, { kind: 'guidelines', title: translateText(business.locale, 'assistant:guidelinesTitle'), text: profile.guidelines })
  }
  const passageLists = hasAllKnowledge
    ? [await listAllPassages(context, business.id)]
    : await Promise.all(listSearchQueries(dialogue).map(query => searchPassages(context, business, query)))
  for (const passage of passageLists.flat()) {
    addSource(session, passage)
  }
  await addRecordSources(context, session)
  return session
}
