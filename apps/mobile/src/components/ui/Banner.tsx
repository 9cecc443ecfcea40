import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import type { Tone } from '@/theme/tokens'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens'

import { Text } from './Text'
import { Touchable } from './Touchable'

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.md, borderRadius: RADIUS.lg },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { maxWidth: '40%', minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
})

interface BannerProps {
  message: string
  tone: Tone
  action?: { label: string, onPress: () => void }
}

export function Banner({ message, tone, action }: BannerProps): ReactNode {
  const colors = useColors()
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text size="secondary" color={tone} style={styles.message}>{message}</Text>
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <Text size="secondary" font="semibold" color={tone}>{action.label}</Text>
        </Touchable>
      )}
    </View>
  )
}
