import { createOpenAICompatible } from '@ai-sdk/openai-compatible'
import { generateText } from 'ai'

import type { ReplyDraft, Responder } from './responder.ts'

const MODEL_TIMEOUT_MS = 30_000
const CITATION_PATTERN = / ?\[S\d+(?:, ?S\d+)*\]/g

export interface ModelSettings {
  baseUrl: string
  apiKey?: string
  modelId: string
}

/** Inline markers work on every OpenAI-compatible endpoint; structured output does not. */
function extractCitations(modelText: string): ReplyDraft {
  const markers = modelText.match(CITATION_PATTERN) ?? []
  return {
    text: modelText.replaceAll(CITATION_PATTERN, '').trim(),
    citedSourceIds: [...new Set(markers.join('').match(/S\d+/g))],
  }
}

export function createModelResponder({ baseUrl, apiKey, modelId }: ModelSettings): Responder {
  const model = createOpenAICompatible({ name: 'operator', baseURL: baseUrl, apiKey }).chatModel(modelId)
  return {
    async generateReply({ instructions, turns }) {
      const { text } = await generateText({
        model,
        instructions,
        messages: turns.map(turn => ({ role: turn.role, content: turn.text })),
        timeout: MODEL_TIMEOUT_MS,
        // The reply job owns the retry policy.
        maxRetries: 0,
      })
      return extractCitations(text)
    },
  }
}
