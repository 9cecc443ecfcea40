import type { Reminder } from '@recado/contracts/reminders'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { useDateFormatter } from '@/lib/dates'
import type { Tone } from '@/theme/tokens'

const STATUS_TONES: Record<Reminder['status'], Tone> = {
  scheduled: 'neutral',
  skipped: 'neutral',
  pending: 'warning',
  sent: 'success',
  delivered: 'success',
  read: 'success',
  failed: 'danger',
}

export function ReminderSection({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { t } = useTranslation(['reminders', 'common'])
  const { formatDate } = useDateFormatter()

  function describeReminder({ dueAt, channel, failureReason }: Reminder): string {
    if (failureReason) {
      return t(`failures.${failureReason}`)
    }
    const channelName = channel && t(channel === 'email' ? 'email' : `common:channelKinds.${channel}`)
    return [formatDate(dueAt, 'dateTime'), channelName].filter(Boolean).join(' · ')
  }

  return (
    <Section title={t('title')}>
      {reminders.map(reminder => (
        <ListRow
          key={reminder.id}
          title={t('leadTime', { hours: reminder.leadHours })}
          description={describeReminder(reminder)}
          accessory={<StatusLabel label={t(`statuses.${reminder.status}`)} tone={STATUS_TONES[reminder.status]} />}
        />
      ))}
    </Section>
  )
}
