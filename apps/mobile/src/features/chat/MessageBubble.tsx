import type { Message } from '@recado/contracts/messages'
import type { ReactNode } from 'react'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { Bubble } from '@/components/common/Bubble'
import { Text } from '@/components/ui/Text'
import { AnswerSources } from '@/features/assistant/AnswerSources'
import { openMessageCorrection } from '@/features/assistant/fix-answer'
import { EventCard } from '@/features/events/EventCard'
import { SalesCards } from '@/features/sales/SalesCards'

import { MessageContent } from './content/MessageContent'
import { MessageContext } from './content/MessageContext'
import { FailureNotice } from './FailureNotice'
import { MessageFooter } from './MessageFooter'

interface MessageBubbleProps {
  message: Message
  onRetry: (message: Message) => void
  onShowActions: (message: Message) => void
}

export const MessageBubble = memo(({ message, onRetry, onShowActions }: MessageBubbleProps): ReactNode => {
  const { t } = useTranslation('chat')
  const { campaignName } = message.details
  return (
    <Bubble author={message.author} authorName={message.authorName} onLongPress={() => onShowActions(message)}>
      {campaignName !== undefined && <Text size="caption" color="textSecondary">{t('campaign', { name: campaignName })}</Text>}
      <MessageContext message={message} />
      <MessageContent message={message} onRetry={() => onRetry(message)} />
      {message.cards.filter(card => card.kind === 'event').map(({ id }) => <EventCard key={id} eventId={id} />)}
      <SalesCards cards={message.cards} />
      {message.sources.length > 0 && <AnswerSources sources={message.sources} onFixAnswer={() => openMessageCorrection(message)} />}
      <MessageFooter
        time={message.createdAt}
        status={message.direction === 'out' ? message.status : undefined}
        reaction={message.reaction}
        isEdited={message.editedAt !== null}
        onShowActions={() => onShowActions(message)}
      />
      {message.errorCode && <FailureNotice reason={t(`deliveryErrors.${message.errorCode}`)} onRetry={campaignName ? undefined : () => onRetry(message)} />}
    </Bubble>
  )
})
