import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import type { Tone } from '@/theme/tokens'
import { RADIUS, SPACING } from '@/theme/tokens'

import { Text } from './Text'

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 7, height: 7, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
})

export function StatusLabel({ label, tone }: { label: string, tone: Tone }): ReactNode {
  const colors = useColors()
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text size="caption" color={tone} style={styles.label}>{label}</Text>
    </View>
  )
}
