import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import type { Tone } from '@/theme/tokens'
import { RADIUS, SPACING } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.sm },
  label: { flexShrink: 1 },
})

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors()
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={12} color={tone} />}
      <Text size="caption" font="medium" color={tone} numberOfLines={1} style={styles.label}>{label}</Text>
    </View>
  )
}
