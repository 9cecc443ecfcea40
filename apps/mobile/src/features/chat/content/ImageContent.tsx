import type { Media } from '@recado/contracts/media'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { MediaImage } from '@/components/common/MediaImage'
import { Touchable } from '@/components/ui/Touchable'
import { useDeviceServices } from '@/device/device-services'
import { getMediaSource } from '@/lib/media-source'
import { RADIUS, SPACING } from '@/theme/tokens'

const MIN_ASPECT_RATIO = 0.7
const MAX_ASPECT_RATIO = 2

const styles = StyleSheet.create({
  photo: { minWidth: 216, marginVertical: SPACING.xs, borderRadius: RADIUS.md },
  sticker: { width: 120, height: 120, backgroundColor: 'transparent' },
})

interface ImageContentProps {
  media: Media
  label: string
  isSticker: boolean
}

export function ImageContent({ media, label, isSticker }: ImageContentProps): ReactNode {
  const services = useDeviceServices()
  const [isViewerOpen, setIsViewerOpen] = useState(false)
  if (isSticker) {
    return <MediaImage mediaId={media.id} variant="original" alt={label} contentFit="contain" style={styles.sticker} />
  }
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, (media.width ?? 1) / (media.height ?? 1)))
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsViewerOpen(true)}>
        <MediaImage mediaId={media.id} style={[styles.photo, { aspectRatio }]} />
      </Touchable>
      {isViewerOpen && <services.ImageViewer source={getMediaSource(media.id)} onClose={() => setIsViewerOpen(false)} />}
    </>
  )
}
