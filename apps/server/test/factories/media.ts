import { readFileSync } from 'node:fs'

import type { Media } from '@recado/contracts/media'
import sharp from 'sharp'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'

/** 3.8 s of synthetic speech as mono Ogg/Opus: "Hi! Is there an online consultation on Thursday afternoon?" */
export const VOICE_NOTE_BYTES = readFileSync(new URL('../fixtures/voice-note.ogg', import.meta.url))

export function buildImageBytes(
  { width = 800, height = 600, format = 'jpeg' }: { width?: number, height?: number, format?: 'jpeg' | 'png' | 'webp' } = {},
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#16a34a' } }).toFormat(format).toBuffer()
}

export function buildUploadForm(content: Uint8Array | string, fileName: string, fields: Record<string, string> = {}): FormData {
  const form = new FormData()
  form.set('file', new File([Buffer.from(content)], fileName))
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, value)
  }
  return form
}

export async function uploadMedia(member: ApiClient, content: Uint8Array | string, fileName = 'upload'): Promise<Media> {
  return requireSuccess(member.post('/api/media', buildUploadForm(content, fileName)))
}
