import type { TranscriptionModel } from 'ai'
import { transcribe } from 'ai'

import type { Transcriber } from './transcriber.ts'

const TRANSCRIPTION_TIMEOUT_MS = 30_000

export function createModelTranscriber(model: TranscriptionModel): Transcriber {
  return {
    async transcribeAudio(bytes) {
      const { text } = await transcribe({ model, audio: bytes, abortSignal: AbortSignal.timeout(TRANSCRIPTION_TIMEOUT_MS), maxRetries: 1 })
      return text.trim()
    },
  }
}
