import type { AgendaEvent } from '@recado/contracts/events'
import { canEditEvent } from '@recado/contracts/events'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import { ReminderSection } from '@/features/reminders/ReminderSection'
import { useDateFormatter } from '@/lib/dates'
import { useNow } from '@/lib/use-now'
import { SPACING } from '@/theme/tokens'

import type { EventActionProps } from './EventActions'
import { EventActions } from './EventActions'
import type { EventLinkProps } from './EventFacts'
import { EventFacts } from './EventFacts'
import { useEventStatus } from './use-event-status'
import { useTimeRangeFormatter } from './use-time-range-formatter'

const styles = StyleSheet.create({ heading: { gap: SPACING.sm, paddingHorizontal: SPACING.xs } })

interface EventViewProps extends EventActionProps, EventLinkProps {
  eventQuery: QueryState<AgendaEvent>
}

export function EventView({ eventQuery, areActionsDisabled, onEdit, onRequestStatus, ...linkProps }: EventViewProps): ReactNode {
  const { t } = useTranslation('agenda')
  const now = useNow()
  const { formatDay } = useDateFormatter()
  const formatTimeRange = useTimeRangeFormatter()
  const getStatus = useEventStatus()
  const editButton = eventQuery.data && canEditEvent(eventQuery.data) && <Button label={t('edit')} variant="secondary" isCompact isDisabled={areActionsDisabled} onPress={onEdit} />
  return (
    <Screen header={<StackHeader title={t('event')} actions={editButton} />} isGrouped>
      <QueryContent query={eventQuery}>
        {event => (
          <ScrollContent>
            <View style={styles.heading}>
              <Text role="heading" size="title" font="semibold">{event.title}</Text>
              <Text color="textSecondary">{`${formatDay(event.startAt, now)} · ${formatTimeRange(event)}`}</Text>
              <StatusLabel {...getStatus(event)} />
            </View>
            {event.needsNewTime && <Banner tone="warning" message={t('needsNewTimeNotice')} />}
            {event.hasUnsentNotice && new Date(event.endAt) > now && <Banner tone="warning" message={t(event.status === 'pending_payment' ? 'linkNotSent' : 'noticeNotSent')} />}
            {event.status === 'confirmed' && event.customerResponse && (
              <Banner tone={event.customerResponse === 'confirm' ? 'success' : 'warning'} message={t(`responses.${event.customerResponse}`)} />
            )}
            <EventFacts event={event} {...linkProps} />
            {event.reminders.length > 0 && <ReminderSection reminders={event.reminders} />}
            <EventActions event={event} areActionsDisabled={areActionsDisabled} onEdit={onEdit} onRequestStatus={onRequestStatus} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
