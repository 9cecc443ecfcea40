import type { Conversation } from '@recado/contracts/conversations'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AmountStatus } from '@/components/common/AmountStatus'
import { ChannelIcon } from '@/components/common/ChannelIcon'
import { ListRow } from '@/components/ui/ListRow'
import { useEventsQuery } from '@/features/events/event-queries'
import { useEventStatus } from '@/features/events/use-event-status'
import { useConversationsQuery } from '@/features/inbox/inbox-queries'
import { useSnippet } from '@/features/inbox/use-snippet'
import { useDateFormatter } from '@/lib/dates'
import { listPagedItems } from '@/lib/paged-data'
import { useNow } from '@/lib/use-now'

import { HistorySection } from './HistorySection'

function ConversationLink({ conversation: { id, channel, lastMessage, lastMessageAt } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation()
  const now = useNow()
  const { formatRecency } = useDateFormatter()
  return (
    <ListRow
      title={t(`channelKinds.${channel.kind}`)}
      description={useSnippet(lastMessage)}
      descriptionLineCount={1}
      value={formatRecency(lastMessageAt, now)}
      leading={<ChannelIcon kind={channel.kind} size={28} />}
      onPress={() => router.push(`/chat/${id}`)}
    />
  )
}

/** The conversations and bookings of a customer. */
export function ContactHistory({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('crm')
  const { formatDate } = useDateFormatter()
  const getStatus = useEventStatus()
  const conversationsQuery = useConversationsQuery({ customerId })
  const eventsQuery = useEventsQuery({ customerId })
  return (
    <>
      <HistorySection
        title={t('history.conversations')}
        emptyText={t('history.noConversations')}
        query={conversationsQuery}
        items={listPagedItems(conversationsQuery.data)}
        renderItem={conversation => <ConversationLink key={conversation.id} conversation={conversation} />}
      />
      <HistorySection
        title={t('history.bookings')}
        emptyText={t('history.noBookings')}
        query={eventsQuery}
        items={[...eventsQuery.data ?? []].reverse()}
        renderItem={event => (
          <ListRow
            key={event.id}
            title={event.title}
            description={`${formatDate(event.startAt, 'date')}, ${formatDate(event.startAt, 'time')}`}
            accessory={<AmountStatus status={getStatus(event)} />}
            onPress={() => router.push(`/events/${event.id}`)}
          />
        )}
      />
    </>
  )
}
