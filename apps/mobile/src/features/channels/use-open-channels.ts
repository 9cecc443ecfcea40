import { router } from 'expo-router'

import { usePermission } from '@/lib/account-context'

function openChannels(): void {
  router.navigate('/settings/channels', { withAnchor: true })
}

/** Returns undefined for a member who cannot manage channels. */
export function useOpenChannels(): (() => void) | undefined {
  return usePermission('channels.manage') ? openChannels : undefined
}
