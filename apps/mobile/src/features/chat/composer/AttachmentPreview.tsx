import { Image } from 'expo-image'
import Paperclip from 'lucide-react-native/icons/paperclip'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import type { LocalFile } from '@/device/device-services'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs, borderRadius: RADIUS.lg, backgroundColor: colors.neutralTint },
  thumbnail: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
  name: { flex: 1 },
}))

export function AttachmentPreview({ file, onRemove }: { file: LocalFile, onRemove: () => void }): ReactNode {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  return (
    <View style={styles.preview}>
      {file.mimeType?.startsWith('image/') ? <Image source={{ uri: file.uri }} style={styles.thumbnail} /> : <View style={styles.thumbnail}><Icon icon={Paperclip} /></View>}
      <Text size="secondary" font="medium" numberOfLines={2} style={styles.name}>{file.name}</Text>
      <IconButton icon={X} label={t('attach.remove')} onPress={onRemove} />
    </View>
  )
}
