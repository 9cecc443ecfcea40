import type { Channel, ChannelKind } from '@recado/contracts/channels'
import { PLAN_LIMITS } from '@recado/contracts/plans'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { useAccount } from '@/lib/account-context'
import { showSuccess } from '@/lib/feedback'

import { connectLoginAccount, disconnectChannel, logInAtMeta } from './channel-mutations'
import { useChannelsQuery } from './channel-queries'
import { ChannelsView } from './ChannelsView'
import type { ConnectionTarget } from './connection-target'

function openCredentialsForm({ kind, externalAccountId, businessAccountId }: ConnectionTarget): void {
  router.navigate({ pathname: '/channel-credentials', params: { kind, externalAccountId, businessAccountId } })
}

export function ChannelsContainer(): ReactNode {
  const { t } = useTranslation('channels')
  const { requestConfirmation, openBrowserLogin } = useDeviceServices()
  const { plan } = useAccount().business
  const channelsQuery = useChannelsQuery()
  const disconnectMutation = useMutation({ mutationFn: disconnectChannel, onSuccess: () => showSuccess(t('disconnected')) })
  const connectMutation = useMutation({ mutationFn: connectLoginAccount, onSuccess: () => showSuccess(t('connected')) })
  const loginMutation = useMutation({ mutationFn: (kind: ChannelKind) => logInAtMeta(kind, openBrowserLogin) })

  async function confirmDisconnection(channel: Channel): Promise<void> {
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

  return (
    <ChannelsView
      channelsQuery={channelsQuery}
      login={loginMutation.data ?? null}
      maxChannelCount={PLAN_LIMITS[plan].channelCount}
      isConnecting={loginMutation.isPending || connectMutation.isPending}
      onLogIn={loginMutation.mutate}
      onEnterCredentials={openCredentialsForm}
      onChooseAccount={(loginId, externalAccountId) => connectMutation.mutate({ loginId, externalAccountId })}
      onDismissLogin={loginMutation.reset}
      onDisconnect={confirmDisconnection}
      onOpenPlan={() => router.push('/plan')}
    />
  )
}
