import type { MediaVariant } from '@recado/contracts/media'

import type { RemoteFile } from '@/device/device-services'

import { buildRequestHeaders, getApiUrl } from './api-client'
import { useSessionStore } from './session-store'

/** The address and credentials with which a native component downloads an API path. */
export function getApiFileSource(path: string): RemoteFile {
  return { uri: getApiUrl() + path, headers: buildRequestHeaders(useSessionStore.getState().token) }
}

export function getMediaSource(mediaId: string, variant: MediaVariant = 'original'): RemoteFile {
  return getApiFileSource(`/api/media/${mediaId}?variant=${variant}`)
}
