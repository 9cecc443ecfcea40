import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showSuccess } from '@/lib/feedback'

import { connectChannel } from './channel-mutations'
import { ChannelCredentialsView } from './ChannelCredentialsView'
import type { ConnectionTarget } from './connection-target'

export function ChannelCredentialsContainer({ target }: { target: ConnectionTarget }): ReactNode {
  const { t } = useTranslation('channels')
  const connectMutation = useMutation({ mutationFn: connectChannel, onSuccess: () => showSuccess(t('connected')) })
  return <ChannelCredentialsView target={target} onSubmit={connectMutation.mutateAsync} />
}
