import { listWords } from '@recado/contracts/text'

import type { ReferenceSource, ReplyDraft, ReplyRequest } from '../../src/integrations/ai/responder.ts'

const MIN_KEYWORD_LENGTH = 3
// A shared prefix stands in for stemming.
const STEM_LENGTH = 5
const STOP_WORDS = new Set(
  listWords('the and are you your for what how does can have much there with que cual como cuanto los las del una por para con qual quanto uma com'),
)

function listStems(text: string): Set<string> {
  const keywords = listWords(text).filter(word => word.length >= MIN_KEYWORD_LENGTH && !STOP_WORDS.has(word))
  return new Set(keywords.map(keyword => keyword.replace(/s$/, '').slice(0, STEM_LENGTH)))
}

function rankSources(sources: ReferenceSource[], question: string): ReferenceSource[] {
  const questionStems = listStems(question)
  return sources
    .map(source => ({ source, matchCount: listStems(`${source.title} ${source.text}`).intersection(questionStems).size }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)
    .map(({ source }) => source)
}

/** Quotes the source and the file that share most keywords with the last turn, and always the guidelines. */
export function quoteSources({ sources, turns }: ReplyRequest): ReplyDraft {
  const rankedSources = rankSources(sources, turns.at(-1)?.text ?? '')
  const candidates = [rankedSources[0], rankedSources.find(({ kind }) => kind === 'file'), sources.find(({ kind }) => kind === 'guidelines')]
  const quotedSources = [...new Set(candidates.filter(source => source !== undefined))]
  return { text: quotedSources.map(({ text }) => text).join('\n\n') || 'I don’t have that information yet.', citedSourceIds: quotedSources.map(({ id }) => id) }
}
