import type { RequestedStatus } from '@recado/contracts/events'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Confirmation } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'
import { openLink } from '@/lib/open-link'

import { updateEvent } from './event-mutations'
import { useEventQuery } from './event-queries'
import { EventView } from './EventView'

export function EventContainer({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('agenda')
  const { requestConfirmation } = useDeviceServices()
  const eventQuery = useEventQuery(eventId)
  const isOffline = useIsOffline()
  const statusMutation = useMutation({
    mutationFn: (status: RequestedStatus) => updateEvent(eventId, { status }),
    onSuccess: (_event, status) => showSuccess(t(`actions.${status}.success`)),
  })

  function buildConfirmation(status: RequestedStatus): Confirmation {
    const isCancellation = status === 'cancelled'
    const message = t(isCancellation && eventQuery.data?.isPaid ? 'actions.cancelled.paidMessage' : `actions.${status}.message`)
    return { title: t(`actions.${status}.title`), message, confirmLabel: t(`actions.${status}.label`), isDestructive: isCancellation }
  }

  async function requestStatus(status: RequestedStatus): Promise<void> {
    const hasStarted = eventQuery.data !== undefined && new Date(eventQuery.data.startAt) <= new Date()
    if ((status === 'done' && hasStarted) || await requestConfirmation(buildConfirmation(status))) {
      statusMutation.mutate(status)
    }
  }

  return (
    <EventView
      eventQuery={eventQuery}
      areActionsDisabled={isOffline || statusMutation.isPending}
      onEdit={() => router.push({ pathname: '/event-editor', params: { eventId } })}
      onRequestStatus={requestStatus}
      onOpenChat={conversationId => router.push(`/chat/${conversationId}`)}
      onOpenPaymentLink={linkId => router.push(`/payments/${linkId}`)}
      onOpenVideoLink={openLink}
    />
  )
}
