import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showSuccess } from '@/lib/feedback'

import { connectChannel } from './channel-mutations'
import { ChannelCredentialsView } from './ChannelCredentialsView'

export function ChannelCredentialsContainer(): ReactNode {
  const { t } = useTranslation('channels')
  const connectMutation = useMutation({ mutationFn: connectChannel, onSuccess: () => showSuccess(t('connected')) })
  return <ChannelCredentialsView onSubmit={connectMutation.mutateAsync} />
}
