import { Unzip, UnzipInflate } from 'fflate'

// Deflate expands at most about 1,000 times, so one chunk unpacks to at most 16 MB.
const CHUNK_BYTES = 16 * 1024

export class UnpackedSizeError extends Error {}

/**
 * Unpacks a ZIP container, such as DOCX or XLSX, without keeping its content, because the sizes that
 * it declares can be false. It blocks the thread, so call it in a process task.
 */
export function assertUnpackedSize(bytes: Uint8Array, maxBytes: number): void {
  let unpackedBytes = 0
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error
      }
      unpackedBytes += chunk.length
    }
    entry.start()
  })
  unzip.register(UnzipInflate)
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length)
    if (unpackedBytes > maxBytes) {
      throw new UnpackedSizeError(`The unpacked size exceeds the limit of ${maxBytes} bytes`)
    }
  }
}
