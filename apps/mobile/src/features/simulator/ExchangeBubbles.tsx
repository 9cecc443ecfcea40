import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Bubble } from '@/components/common/Bubble'
import { Text } from '@/components/ui/Text'
import { AnswerSources } from '@/features/assistant/AnswerSources'
import { openAnswerCorrection } from '@/features/assistant/fix-answer'
import { AudioPlayer } from '@/features/audio/AudioPlayer'
import { ContentTile } from '@/features/chat/content/ContentTile'
import { ImageContent } from '@/features/chat/content/ImageContent'
import { LinkedText } from '@/features/chat/content/LinkedText'
import { FailureNotice } from '@/features/chat/FailureNotice'
import { getErrorMessage } from '@/lib/feedback'
import { getMediaSource } from '@/lib/media-source'

import type { Exchange } from './exchanges'
import { IntendedActions } from './IntendedActions'

function Attachment({ exchange: { attachment, media } }: { exchange: Exchange }): ReactNode {
  const { t } = useTranslation('chat')
  if (media?.kind === 'image') {
    return <ImageContent media={media} label={t('attach.photo')} isSticker={false} />
  }
  if (media?.kind === 'audio') {
    return <AudioPlayer source={getMediaSource(media.id, 'playback')} durationMs={media.durationMs} />
  }
  return attachment && <ContentTile icon={Paperclip} title={attachment.name} />
}

export function ExchangeBubbles({ exchange, onRetry }: { exchange: Exchange, onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['simulator', 'chat'])
  const { text, reply, error } = exchange
  const answer = reply?.text
  const transcript = reply?.transcript ?? ''
  return (
    <>
      <Bubble author="customer">
        <Attachment key={exchange.id} exchange={exchange} />
        {transcript !== '' && <Text size="secondary" color="textSecondary">{t('chat:transcript.ready', { transcript })}</Text>}
        {text !== '' && <Text>{text}</Text>}
        {error && <FailureNotice reason={getErrorMessage(error)} onRetry={onRetry} />}
      </Bubble>
      {!reply && !error && <Bubble author="assistant"><Text color="textSecondary">{t('typing')}</Text></Bubble>}
      {reply && typeof answer === 'string' && (
        <Bubble author="assistant">
          <LinkedText text={answer} />
          <AnswerSources sources={reply.sources} hasTitles onFixAnswer={() => openAnswerCorrection(text || transcript, answer)} />
        </Bubble>
      )}
      {reply && reply.actions.length > 0 && <IntendedActions actions={reply.actions} />}
    </>
  )
}
