import { isUtf8 } from 'node:buffer'

import type { MediaKind } from '@recado/contracts/media'
import { fileTypeFromBuffer } from 'file-type'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runWorkerTask } from '../../infrastructure/worker-tasks.ts'
import type { ImageSize } from './images.ts'
import { readImageSize, resizeImage } from './images.ts'
import type { AudioInspection } from './inspect-audio-task.ts'

const THUMBNAIL_EDGE = 640
const DECODABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif']
const INSPECT_AUDIO_TASK = new URL('inspect-audio-task.ts', import.meta.url)

export interface MediaAnalysis extends Partial<ImageSize> {
  kind: MediaKind
  mime: string
  durationMs?: number
  thumbnailBytes?: Uint8Array
  playbackBytes?: Uint8Array | null
}

/** Text has no signature. HTML and SVG are typed as plain text, so they cannot run as pages. */
async function detectMimeType(bytes: Uint8Array): Promise<string> {
  const fileType = await fileTypeFromBuffer(bytes)
  return fileType?.mime ?? (isUtf8(bytes) ? 'text/plain' : 'application/octet-stream')
}

async function analyzeAudioOrVideo(context: ServerContext, bytes: Uint8Array, mime: string): Promise<MediaAnalysis> {
  try {
    const { hasVideo, durationMs, playbackBytes } = await runWorkerTask<Uint8Array, AudioInspection>(context, INSPECT_AUDIO_TASK, bytes)
    // The signature of an MP4 or WebM container does not tell whether it has a video track.
    const kind = hasVideo ? 'video' : 'audio'
    return { kind, mime: mime.replace(/^\w+/, kind).replace('x-m4a', 'mp4'), durationMs, playbackBytes }
  }
  catch (error) {
    // mediabunny does not read every format that a channel carries, such as AMR.
    context.logger.warn({ error, mime }, 'Inspecting a media file failed')
    return { kind: mime.startsWith('audio/') ? 'audio' : 'video', mime }
  }
}

/** Throws `unreadable_file` or `image_too_large` for an image that cannot be shown. */
export async function analyzeMedia(context: ServerContext, bytes: Uint8Array): Promise<MediaAnalysis> {
  const mime = await detectMimeType(bytes)
  if (DECODABLE_IMAGE_TYPES.includes(mime)) {
    return { kind: 'image', mime, ...await readImageSize(bytes), thumbnailBytes: await resizeImage(bytes, THUMBNAIL_EDGE) }
  }
  if (mime.startsWith('audio/') || mime.startsWith('video/')) {
    return analyzeAudioOrVideo(context, bytes, mime)
  }
  return { kind: 'document', mime }
}
