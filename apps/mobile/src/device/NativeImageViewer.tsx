import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import ImageViewing from 'react-native-image-viewing'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/IconButton'
import { SPACING } from '@/theme/tokens'

import type { ImageViewerProps } from './device-services'

const styles = StyleSheet.create({ header: { alignItems: 'flex-end', paddingHorizontal: SPACING.md } })

export function NativeImageViewer({ source, onClose }: ImageViewerProps): ReactNode {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()

  // The library's own header uses React Native's deprecated SafeAreaView.
  function renderHeader(): ReactNode {
    return <View style={[styles.header, { paddingTop: top }]}><IconButton icon={X} label={t('close')} isFilled onPress={onClose} /></View>
  }

  return <ImageViewing images={[source]} imageIndex={0} visible HeaderComponent={renderHeader} onRequestClose={onClose} />
}
