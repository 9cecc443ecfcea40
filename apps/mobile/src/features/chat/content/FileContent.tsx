import type { Media } from '@recado/contracts/media'
import FileText from 'lucide-react-native/icons/file-text'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'

import { useFileSizeFormatter } from '@/lib/file-sizes'

import { useShareMedia } from '../use-share-media'
import { ContentTile } from './ContentTile'

/** A document or video, which another app on the phone opens. */
export function FileContent({ media, label }: { media: Media, label: string }): ReactNode {
  const formatSize = useFileSizeFormatter()
  const shareMutation = useShareMedia()
  const icon = media.kind === 'video' ? Video : FileText
  return <ContentTile icon={icon} title={media.fileName ?? label} description={formatSize(media.sizeBytes)} isBusy={shareMutation.isPending} onPress={() => shareMutation.mutate(media)} />
}
