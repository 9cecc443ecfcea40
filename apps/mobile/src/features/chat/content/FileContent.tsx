import type { Media } from '@recado/contracts/media'
import { MEGABYTE } from '@recado/contracts/media'
import FileText from 'lucide-react-native/icons/file-text'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useShareMedia } from '../use-share-media'
import { ContentTile } from './ContentTile'

/** A document or video, which another app on the phone opens. */
export function FileContent({ media, label }: { media: Media, label: string }): ReactNode {
  const { t } = useTranslation('chat')
  const shareMutation = useShareMedia()
  const size = media.sizeBytes < MEGABYTE
    ? t('size.kilobytes', { size: Math.ceil(media.sizeBytes / 1024) })
    : t('size.megabytes', { size: Math.round(10 * media.sizeBytes / MEGABYTE) / 10 })
  const icon = media.kind === 'video' ? Video : FileText
  return <ContentTile icon={icon} title={media.fileName ?? label} description={size} isBusy={shareMutation.isPending} onPress={() => shareMutation.mutate(media)} />
}
