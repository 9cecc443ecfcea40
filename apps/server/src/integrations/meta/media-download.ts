import { MEGABYTE } from '@recado/contracts/media'

const MEDIA_HOST_PATTERN = /(?:^|\.)(?:fbsbx\.com|fbcdn\.net|cdninstagram\.com|whatsapp\.net)$/
const MAX_DOWNLOAD_BYTES = 100 * MEGABYTE
const MAX_REDIRECT_COUNT = 3
const DOWNLOAD_TIMEOUT_MS = 60_000

/** A download that a retry cannot fix. */
export class DownloadRefusedError extends Error {}

export type MediaDownloader = (url: string, accessToken?: string) => Promise<Buffer>

async function readBody(body: ReadableStream<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = []
  let sizeBytes = 0
  for await (const chunk of body) {
    sizeBytes += chunk.length
    if (sizeBytes > MAX_DOWNLOAD_BYTES) {
      throw new DownloadRefusedError(`The file exceeds the limit of ${MAX_DOWNLOAD_BYTES} bytes`)
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/** A business with its own Meta app can sign a webhook with any URL, so only Meta's hosts are requested, also after a redirect. */
export function createMediaDownloader(graphUrl: string): MediaDownloader {
  const graphOrigin = new URL(graphUrl).origin
  return async (initialUrl, accessToken) => {
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)
    let url = new URL(initialUrl)
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const isMetaHost = url.origin === graphOrigin || (url.protocol === 'https:' && MEDIA_HOST_PATTERN.test(url.host))
      if (!isMetaHost) {
        throw new DownloadRefusedError(`Host ${url.host} is not a media host of Meta`)
      }
      const response = await fetch(url, { signal, redirect: 'manual', headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {} })
      if (response.ok && response.body) {
        return readBody(response.body)
      }
      await response.body?.cancel()
      const location = response.headers.get('Location')
      if (!location) {
        throw new Error(`The media host returned HTTP status ${response.status}`)
      }
      url = new URL(location, url)
    }
    throw new DownloadRefusedError(`The download exceeds the limit of ${MAX_REDIRECT_COUNT} redirects`)
  }
}
