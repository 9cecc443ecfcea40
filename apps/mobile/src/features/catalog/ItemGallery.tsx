import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { MediaImage } from '@/components/common/MediaImage'
import { Touchable } from '@/components/ui/Touchable'
import { useDeviceServices } from '@/device/device-services'
import { getMediaSource } from '@/lib/media-source'
import { RADIUS, SPACING } from '@/theme/tokens'

// With several images, the edge of the next one shows that the row scrolls.
const NEXT_IMAGE_INSET = 40

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  image: { aspectRatio: 1, borderRadius: RADIUS.xl },
})

export function ItemGallery({ imageKeys }: { imageKeys: string[] }): ReactNode {
  const { t } = useTranslation('catalog')
  const services = useDeviceServices()
  const [viewedKey, setViewedKey] = useState<string>()
  const width = useWindowDimensions().width - 2 * SPACING.lg - (imageKeys.length > 1 ? NEXT_IMAGE_INSET : 0)
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + SPACING.sm}
        decelerationRate="fast"
        style={styles.gallery}
        contentContainerStyle={styles.content}
      >
        {imageKeys.map((imageKey, index) => (
          <Touchable key={imageKey} aria-label={t('viewPhoto', { position: index + 1 })} onPress={() => setViewedKey(imageKey)}>
            <MediaImage mediaId={imageKey} variant="original" style={[styles.image, { width }]} />
          </Touchable>
        ))}
      </ScrollView>
      {viewedKey !== undefined && <services.ImageViewer source={getMediaSource(viewedKey)} onClose={() => setViewedKey(undefined)} />}
    </>
  )
}
