import { mediaSchema } from '@recado/contracts/media'
import { messageSchema } from '@recado/contracts/messages'
import { create } from 'zustand'

import type { OutboxFiles } from '@/device/device-services'
import { applyMessage } from '@/features/chat/message-cache'
import { requestApi } from '@/lib/api-client'
import { ApiError, isTransientError } from '@/lib/api-error'
import type { UploadFile } from '@/lib/use-upload-file'

import { resolveOrphanedEntries } from './orphaned-entries'
import type { OutboxEntry } from './outbox-store'
import { removeOutboxEntry, updateOutboxEntry } from './outbox-store'

export interface OutboxServices {
  outboxFiles: OutboxFiles
  uploadFile: UploadFile
}

/** The uploaded fraction of each running upload, by `clientMessageId`. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}))

/** A 401 is not a refusal: the entry waits for the same member's next sign-in. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && error.status !== 401
}

/** Saves the media id in the entry, so that a retry does not upload the file again. */
async function uploadAttachment({ outboxFiles, uploadFile }: OutboxServices, { clientMessageId, attachment }: OutboxEntry): Promise<string | undefined> {
  if (!attachment) {
    return undefined
  }
  const uri = outboxFiles.findFileUri(clientMessageId)
  if (!uri) {
    throw new ApiError(404, { code: 'attachment_missing', message: `Outbox entry ${clientMessageId} has no stored file` })
  }
  const media = await uploadFile('/api/media', {
    file: { ...attachment, uri },
    schema: mediaSchema,
    onProgress: fraction => useUploadProgressStore.setState({ [clientMessageId]: fraction }),
  }).finally(() => useUploadProgressStore.setState({ [clientMessageId]: undefined }))
  updateOutboxEntry(clientMessageId, { mediaKey: media.id })
  return media.id
}

/** Returns false when the entry is still queued. The server deduplicates by `clientMessageId`, so a repeat is safe. */
export async function sendOutboxEntry(services: OutboxServices, entry: OutboxEntry): Promise<boolean> {
  const { conversationId, clientMessageId, text } = entry
  try {
    const body = { clientMessageId, text, mediaKey: entry.mediaKey ?? await uploadAttachment(services, entry) }
    applyMessage(await requestApi(`/api/conversations/${conversationId}/messages`, { method: 'POST', body, schema: messageSchema }))
    removeOutboxEntry(clientMessageId)
    return true
  }
  catch (error) {
    if (resolveOrphanedEntries(conversationId, error)) {
      return true
    }
    if (!isRefusal(error)) {
      return false
    }
    updateOutboxEntry(clientMessageId, { refusal: { code: error.code, message: error.message, details: error.details } })
    return true
  }
}
