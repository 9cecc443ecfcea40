import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showSuccess } from '@/lib/feedback'

import { connectChannel } from './channel-mutations'
import { ChannelCredentialsView } from './ChannelCredentialsView'
import { connectionTargetSchema } from './connection-target'

export function ChannelCredentialsContainer(): ReactNode {
  const { t } = useTranslation('channels')
  const target = connectionTargetSchema.parse(useLocalSearchParams())
  const connectMutation = useMutation({ mutationFn: connectChannel, onSuccess: () => showSuccess(t('connected')) })
  return <ChannelCredentialsView target={target} onSubmit={connectMutation.mutateAsync} />
}
