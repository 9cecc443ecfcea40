import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import { MAX_FONT_SCALES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANT_COLORS = {
  primary: { fill: 'textPrimary', content: 'surface' },
  secondary: { fill: 'controlBackground', content: 'textPrimary' },
  danger: { fill: 'dangerTint', content: 'danger' },
} as const

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  regular: { minHeight: 48, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.lg },
  compact: { minHeight: 32, paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  label: { flexShrink: 1, textAlign: 'center' },
})

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANT_COLORS
  icon?: LucideIcon
  isCompact?: boolean
  isLoading?: boolean
  isDisabled?: boolean
}

export function Button({ label, onPress, variant = 'primary', icon, isCompact, isLoading, isDisabled }: ButtonProps): ReactNode {
  const colors = useColors()
  const { fill, content } = VARIANT_COLORS[variant]
  const maxFontScale = isCompact ? MAX_FONT_SCALES.header : MAX_FONT_SCALES.content
  return (
    <Touchable aria-label={label} aria-busy={isLoading} disabled={isDisabled || isLoading} style={styles.target} onPress={() => onPress()}>
      <View style={[styles.content, isCompact ? styles.compact : styles.regular, { backgroundColor: colors[fill] }]}>
        {isLoading && <ActivityIndicator color={colors[content]} />}
        {icon && !isLoading && <Icon icon={icon} size={16} color={content} />}
        <Text size={isCompact ? 'secondary' : 'body'} font="semibold" color={content} maxFontSizeMultiplier={maxFontScale} style={styles.label}>{label}</Text>
      </View>
    </Touchable>
  )
}
