import { Image } from 'expo-image'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import type { ImageViewerProps } from '@/device/device-services'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ viewer: { flex: 1, alignItems: 'flex-end', padding: SPACING.md, backgroundColor: '#000000' } })

export function PreviewImageViewer({ source, onClose }: ImageViewerProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Modal onRequestClose={onClose}>
      <View style={styles.viewer}>
        <Image source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
        <IconButton icon={X} label={t('close')} isFilled onPress={onClose} />
      </View>
    </Modal>
  )
}
