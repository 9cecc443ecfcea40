import type { LanguageModel, ToolSet } from 'ai'
import { generateText, hasToolCall, isStepCount, tool } from 'ai'

import type { ReplyDraft, Responder, ResponderTool } from './responder.ts'
import { UNKNOWN_ANSWER_MARKER } from './responder.ts'

const MODEL_TIMEOUT = { stepMs: 30_000, totalMs: 60_000 }
const MAX_STEP_COUNT = 8
const CITATION_PATTERN = / ?[[【]S\d+(?:(?:[,;] ?| (?:and|y|e) )S\d+)*[\]】]/g

/** Inline markers work on every OpenAI-compatible endpoint; structured output does not. */
function parseDraft(modelText: string): ReplyDraft {
  const markers = modelText.match(CITATION_PATTERN) ?? []
  return {
    text: modelText.replaceAll(CITATION_PATTERN, '').replaceAll(UNKNOWN_ANSWER_MARKER, '').trim(),
    citedSourceIds: [...new Set(markers.join('').match(/S\d+/g))],
    isAnswerUnknown: modelText.includes(UNKNOWN_ANSWER_MARKER),
  }
}

function buildToolSet(tools: ResponderTool[]): ToolSet {
  return Object.fromEntries(tools.map(({ name, description, inputSchema, execute }) => [name, tool({ description, inputSchema, execute })]))
}

export function createModelResponder(model: LanguageModel): Responder {
  return {
    async generateReply({ instructions, turns, tools }) {
      const { text } = await generateText({
        model,
        instructions,
        messages: turns.map(turn => ({ role: turn.role, content: turn.text })),
        tools: buildToolSet(tools),
        toolCallConcurrency: 1,
        stopWhen: [isStepCount(MAX_STEP_COUNT), ...tools.filter(({ isFinal }) => isFinal).map(({ name }) => hasToolCall(name))],
        timeout: MODEL_TIMEOUT,
        // The caller owns the retry policy.
        maxRetries: 0,
      })
      return parseDraft(text)
    },
  }
}
