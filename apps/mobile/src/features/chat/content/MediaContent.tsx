import type { Message } from '@recado/contracts/messages'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/ui/Text'
import { AudioPlayer } from '@/features/audio/AudioPlayer'
import { getMediaSource } from '@/lib/media-source'

import { ContentTile } from './ContentTile'
import { FileContent } from './FileContent'
import { ImageContent } from './ImageContent'

export function MediaContent({ message, onRetry }: { message: Message, onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['chat', 'inbox'])
  const { type, media, mediaStatus, transcript, transcriptStatus } = message
  const label = t(`inbox:messageTypes.${type}`)
  if (mediaStatus === 'failed') {
    return <ContentTile icon={RefreshCw} title={label} description={t('download.failed')} onPress={onRetry} />
  }
  if (!media) {
    return <ContentTile icon={RefreshCw} title={label} description={t('download.pending')} isBusy />
  }
  if (media.kind === 'image') {
    return <ImageContent media={media} label={transcript ? `${label}: ${transcript}` : label} isSticker={type === 'sticker'} />
  }
  if (media.kind === 'audio') {
    return (
      <>
        <AudioPlayer source={getMediaSource(media.id, 'playback')} durationMs={media.durationMs} />
        {transcriptStatus && <Text size="secondary" color="textSecondary">{t(`transcript.${transcriptStatus}`, { transcript })}</Text>}
      </>
    )
  }
  return <FileContent media={media} label={label} />
}
