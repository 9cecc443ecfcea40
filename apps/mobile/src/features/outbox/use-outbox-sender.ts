import { useEffect, useSyncExternalStore } from 'react'

import { useAccount } from '@/lib/account-context'

import { startOutboxSender } from './outbox-sender'
import { removeOtherMembersEntries, useOutboxStore } from './outbox-store'

const { onFinishHydration, hasHydrated } = useOutboxStore.persist

export function useOutboxSender(): void {
  const { member } = useAccount()
  // Writing to the store before it has been read from disk would overwrite the stored entries.
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated)

  useEffect(() => {
    if (isHydrated) {
      removeOtherMembersEntries(member.id)
      return startOutboxSender()
    }
  }, [isHydrated, member.id])
}
