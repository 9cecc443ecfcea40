import type { Source } from '@recado/contracts/sources'
import { listWords } from '@recado/contracts/text'

import type { ReplyDraft } from '../../integrations/ai/responder.ts'
import { splitIntoChunks } from '../knowledge/split-text.ts'
import type { ReplySession } from './reply-session.ts'

const EXCERPT_LENGTH = 300

/** The part of `sourceText` that shares most words with `replyText`. */
function selectExcerpt(sourceText: string, replyText: string): string {
  const replyWords = new Set(listWords(replyText))
  const [bestCandidate] = splitIntoChunks(sourceText, EXCERPT_LENGTH)
    .map(excerpt => ({ excerpt, sharedWordCount: new Set(listWords(excerpt).filter(word => replyWords.has(word))).size }))
    .sort((first, second) => second.sharedWordCount - first.sharedWordCount)
  return bestCandidate?.excerpt ?? ''
}

/** An id that the session never supplied is dropped. */
export function listCitedSources(session: ReplySession, draft: ReplyDraft): Source[] {
  return session.sources
    .filter(source => draft.citedSourceIds.includes(source.id))
    .map(({ kind, title, text }) => ({ kind, title, excerpt: selectExcerpt(text, draft.text) }))
}
