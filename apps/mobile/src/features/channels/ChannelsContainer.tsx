import type { Channel } from '@recado/contracts/channels'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { showSuccess } from '@/lib/feedback'

import { disconnectChannel } from './channel-mutations'
import { useChannelsQuery } from './channel-queries'
import { ChannelsView } from './ChannelsView'

export function ChannelsContainer(): ReactNode {
  const { t } = useTranslation('channels')
  const { requestConfirmation } = useDeviceServices()
  const channelsQuery = useChannelsQuery()
  const disconnectMutation = useMutation({ mutationFn: disconnectChannel, onSuccess: () => showSuccess(t('disconnected')) })

  async function confirmDisconnect(channel: Channel): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('disconnectTitle', { name: channel.displayName }),
      message: t('disconnectMessage'),
      confirmLabel: t('disconnect'),
      isDestructive: true,
    })
    if (isConfirmed) {
      disconnectMutation.mutate(channel.id)
    }
  }

  return <ChannelsView channelsQuery={channelsQuery} onConnect={() => router.navigate('/channel-credentials')} onDisconnect={confirmDisconnect} />
}
