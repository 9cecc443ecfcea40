import type { Message } from '@recado/contracts/messages'
import type { ReactNode } from 'react'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { Bubble } from '@/components/common/Bubble'
import { Text } from '@/components/ui/Text'

import { FailureNotice } from './FailureNotice'
import { MessageFooter } from './MessageFooter'

interface MessageBubbleProps {
  message: Message
  onRetry: (message: Message) => void
}

export const MessageBubble = memo(({ message, onRetry }: MessageBubbleProps): ReactNode => {
  const { t } = useTranslation('chat')
  return (
    <Bubble author={message.author} authorName={message.authorName}>
      {message.type === 'unsupported' ? <Text color="textSecondary">{t('unsupportedMessage')}</Text> : <Text selectable>{message.text}</Text>}
      <MessageFooter time={message.createdAt} status={message.direction === 'out' ? message.status : undefined} />
      {message.errorCode && <FailureNotice reason={t(`deliveryErrors.${message.errorCode}`)} onRetry={() => onRetry(message)} />}
    </Bubble>
  )
})
