import { formatCalendarDate } from '@recado/contracts/calendar'
import type { AgendaEvent, OverlapDetails } from '@recado/contracts/events'
import { overlapDetailsSchema } from '@recado/contracts/events'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { useBusinessHoursQuery } from '@/features/business-hours/hours-queries'
import { useItemsQuery } from '@/features/catalog/catalog-queries'
import { useConnectedProvidersQuery } from '@/features/payment-providers/provider-queries'
import { useProviderOutage } from '@/features/payments/use-provider-outage'
import { useAccount, usePermission } from '@/lib/account-context'
import { ApiError } from '@/lib/api-error'
import { showSuccess } from '@/lib/feedback'
import { listPagedItems } from '@/lib/paged-data'
import { useIdempotencyKey } from '@/lib/use-idempotency-key'
import { useNow } from '@/lib/use-now'

import { buildFormValues } from './event-form'
import { createEvent, updateEvent } from './event-mutations'
import { useEventQuery } from './event-queries'
import type { EventSubmission } from './EventEditorView'
import { EventEditorView } from './EventEditorView'

/** Without `eventId`, the other values prefill a new event. */
interface EventEditorProps {
  eventId?: string
  /** Set when the Agenda opens the editor. */
  startAt?: string
  customerId?: string
  conversationId?: string
}

function getOverlap(error: Error | null): OverlapDetails | undefined {
  return error instanceof ApiError ? overlapDetailsSchema.safeParse(error.details).data : undefined
}

export function EventEditorContainer({ eventId, startAt, customerId, conversationId }: EventEditorProps): ReactNode {
  const { t } = useTranslation('agenda')
  const now = useNow()
  const { timezone } = useAccount().business
  const canConnectProvider = usePermission('paymentProviders.manage')
  const eventQuery = useEventQuery(eventId)
  const hours = useBusinessHoursQuery().data
  const services = listPagedItems(useItemsQuery({ kind: 'service', active: true }).data)
  const providers = useConnectedProvidersQuery().data
  const addIdempotencyKey = useIdempotencyKey()

  function saveEvent({ prepayAmount, provider, startAt, isMoved, ...fields }: EventSubmission): Promise<AgendaEvent> {
    if (!eventId) {
      return createEvent(addIdempotencyKey({ ...fields, startAt, prepayAmount, provider, conversationId }))
    }
    // The customer can reschedule while the editor is open, so an unchanged `startAt` is sent only to confirm an event that needs a time.
    return updateEvent(eventId, isMoved || eventQuery.data?.needsNewTime ? { ...fields, startAt } : fields)
  }
  const saveMutation = useMutation({ mutationFn: saveEvent, onSuccess: () => showSuccess(t('saved')) })
  const outage = useProviderOutage(saveMutation)

  function closeEditor(event: AgendaEvent): void {
    if (!eventId && event.hasUnsentNotice) {
      // The detail screen explains that the customer was not told.
      router.replace(`/events/${event.id}`)
    }
    else if (startAt) {
      router.dismissTo({ pathname: '/agenda', params: { date: formatCalendarDate(new Date(event.startAt), timezone) } })
    }
    else {
      router.back()
    }
  }

  if (eventId && !eventQuery.data) {
    return <PendingEditor title={t('editEvent')} query={eventQuery} />
  }
  return (
    <EventEditorView
      defaultValues={buildFormValues(eventQuery.data ?? { startAt, customerId }, now)}
      isNew={!eventId}
      isCustomerFixed={Boolean(customerId ?? eventQuery.data?.paymentLinkId)}
      hours={hours}
      services={services}
      providers={providers}
      overlap={getOverlap(saveMutation.error)}
      outage={outage}
      onOpenProviders={canConnectProvider ? () => router.push('/payment-providers') : undefined}
      onSubmit={saveMutation.mutateAsync}
      onSaved={closeEditor}
    />
  )
}
