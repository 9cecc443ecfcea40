import type { MediaVariant } from '@recado/contracts/media'
import type { ImageProps } from 'expo-image'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'

import { getMediaSource } from '@/lib/media-source'
import { useColors } from '@/theme/theme'

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  mediaId: string
  variant?: MediaVariant
}

/** An image stored on the server. expo-image caches it on disk, so it also shows offline. */
export function MediaImage({ mediaId, variant = 'thumbnail', style, ...imageProps }: MediaImageProps): ReactNode {
  const colors = useColors()
  return <Image {...imageProps} source={getMediaSource(mediaId, variant)} recyclingKey={mediaId} style={[{ backgroundColor: colors.controlBackground }, style]} />
}
