import { useEffect, useEffectEvent, useSyncExternalStore } from 'react'

import type { OutboxFiles } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'
import { useAccount } from '@/lib/account-context'
import { useUploadFile } from '@/lib/use-upload-file'

import { setDraftOwner, useDraftStore } from './draft-store'
import { startOutboxSender } from './outbox-sender'
import type { OutboxEntry } from './outbox-store'
import { removeOtherMembersEntries, useOutboxStore } from './outbox-store'
import { sendOutboxEntry } from './send-outbox-entry'

/** Deletes the file of every entry that leaves the outbox. Returns the unsubscribe function. */
function startFileCleanup(outboxFiles: OutboxFiles): () => void {
  return useOutboxStore.subscribe((state, previousState) => {
    const remainingIds = new Set(state.entries.map(entry => entry.clientMessageId))
    for (const { clientMessageId, attachment } of previousState.entries) {
      if (attachment && !remainingIds.has(clientMessageId)) {
        outboxFiles.deleteFile(clientMessageId)
      }
    }
  })
}

export function useOutboxSender(): void {
  const { member } = useAccount()
  const { outboxFiles } = useDeviceServices()
  const uploadFile = useUploadFile()
  const sendEntry = useEffectEvent((entry: OutboxEntry) => sendOutboxEntry({ outboxFiles, uploadFile }, entry))
  // Writing to a store before it has been read from disk would overwrite what is stored.
  const isOutboxHydrated = useSyncExternalStore(useOutboxStore.persist.onFinishHydration, useOutboxStore.persist.hasHydrated)
  const areDraftsHydrated = useSyncExternalStore(useDraftStore.persist.onFinishHydration, useDraftStore.persist.hasHydrated)

  useEffect(() => {
    if (!isOutboxHydrated || !areDraftsHydrated) {
      return
    }
    const stopFileCleanup = startFileCleanup(outboxFiles)
    removeOtherMembersEntries(member.id)
    setDraftOwner(member.id)
    const stopSender = startOutboxSender(entry => sendEntry(entry))
    return () => {
      stopSender()
      stopFileCleanup()
    }
  }, [isOutboxHydrated, areDraftsHydrated, member.id, outboxFiles])
}
