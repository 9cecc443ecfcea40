import { createOpenAI } from '@ai-sdk/openai'
import { createOpenAICompatible } from '@ai-sdk/openai-compatible'
import type { LanguageModel } from 'ai'
import { extractReasoningMiddleware, wrapLanguageModel } from 'ai'

import type { Config } from '../../config.ts'
import type { Analyst } from './analyst.ts'
import type { Describer } from './describer.ts'
import { createModelAnalyst } from './model-analyst.ts'
import { createModelDescriber } from './model-describer.ts'
import { createModelResponder } from './model-responder.ts'
import { createModelTranscriber } from './model-transcriber.ts'
import type { Responder } from './responder.ts'
import type { Transcriber } from './transcriber.ts'

export interface ModelAdapters {
  analyst: Analyst
  describer: Describer
  responder: Responder
  transcriber: Transcriber
}

export function createModelAdapters(config: Config): ModelAdapters {
  const chatProvider = createOpenAICompatible({ name: 'operator', baseURL: config.AI_BASE_URL, apiKey: config.AI_API_KEY })
  // Only this provider implements /audio/transcriptions. Without an apiKey it would read OPENAI_API_KEY.
  const audioProvider = createOpenAI({ baseURL: config.AI_BASE_URL, apiKey: config.AI_API_KEY ?? '' })

  /** A self-hosted reasoning model puts its reasoning into the text, which a customer must not receive. */
  function createChatModel(modelId: string): LanguageModel {
    return wrapLanguageModel({ model: chatProvider.chatModel(modelId), middleware: extractReasoningMiddleware({ tagName: 'think' }) })
  }

  return {
    analyst: createModelAnalyst(createChatModel(config.AI_CHAT_MODEL)),
    describer: createModelDescriber(createChatModel(config.AI_VISION_MODEL ?? config.AI_CHAT_MODEL)),
    responder: createModelResponder(createChatModel(config.AI_CHAT_MODEL)),
    transcriber: createModelTranscriber(audioProvider.transcription(config.AI_TRANSCRIPTION_MODEL)),
  }
}
