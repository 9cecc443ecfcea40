import type { ChannelKind } from '@recado/contracts/channels'
import Camera from 'lucide-react-native/icons/camera'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CHANNEL_COLORS, RADIUS } from '@/theme/tokens'

const CHANNEL_GLYPHS = { whatsapp: Phone, instagram: Camera, messenger: MessageCircle }

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full } })

export function ChannelIcon({ kind, size }: { kind: ChannelKind, size: number }): ReactNode {
  const { t } = useTranslation()
  const Glyph = CHANNEL_GLYPHS[kind]
  return (
    <View role="img" aria-label={t(`channelKinds.${kind}`)} style={[styles.circle, { width: size, height: size, backgroundColor: CHANNEL_COLORS[kind] }]}>
      <Glyph size={size * 0.55} color={CHANNEL_COLORS.icon} />
    </View>
  )
}
