import { describeOversizedFile, MAX_UPLOAD_BYTES } from '@recado/contracts/media'
import type { z } from 'zod'

import type { FileServices, LocalFile } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'

import { buildRequestHeaders, getApiUrl, handleRefusal } from './api-client'
import { ApiError } from './api-error'
import { useSessionStore } from './session-store'

const STALL_TIMEOUT_MS = 15_000

export interface UploadRequest<Result> {
  file: LocalFile
  schema: z.ZodType<Result>
  maxBytes?: number
  fields?: Record<string, string>
  onProgress?: (fraction: number) => void
}

export type UploadFile = <Result>(path: string, request: UploadRequest<Result>) => Promise<Result>

/** Raises the error that the server would, before any byte is sent. */
function assertFileSize({ sizeBytes = 0 }: LocalFile, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new ApiError(413, describeOversizedFile(sizeBytes, maxBytes))
  }
}

async function uploadFile<Result>(files: FileServices, path: string, request: UploadRequest<Result>): Promise<Result> {
  const { file, schema, maxBytes = MAX_UPLOAD_BYTES, fields, onProgress } = request
  assertFileSize(file, maxBytes)
  const { token } = useSessionStore.getState()
  const controller = new AbortController()
  let stallTimer: ReturnType<typeof setTimeout> | undefined

  // Progress restarts the timeout, so a slow upload continues and only a stalled one is aborted.
  function reportProgress(fraction: number): void {
    clearTimeout(stallTimer)
    stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS)
    onProgress?.(fraction)
  }

  reportProgress(0)
  const response = await files.uploadFile({
    url: getApiUrl() + path,
    file,
    headers: buildRequestHeaders(token),
    fields: { ...fields, fileName: file.name },
    signal: controller.signal,
    onProgress: reportProgress,
  }).catch(() => {
    throw new ApiError(0, { code: controller.signal.aborted ? 'timeout' : 'network_error', message: `No response from ${path}` })
  }).finally(() => clearTimeout(stallTimer))

  // The error page of a proxy is not JSON.
  const body: unknown = await new Response(response.body).json().catch(() => null)
  if (response.status >= 400) {
    throw handleRefusal(response.status, body, token)
  }
  return schema.parse(body)
}

/** Returns the multipart counterpart of `requestApi`. */
export function useUploadFile(): UploadFile {
  const { files } = useDeviceServices()
  return (path, request) => uploadFile(files, path, request)
}
