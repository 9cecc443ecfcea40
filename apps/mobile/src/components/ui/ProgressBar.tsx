import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import type { ColorName } from '@/theme/tokens'
import { RADIUS } from '@/theme/tokens'

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: RADIUS.full } })

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string
  /** From 0 to 1. */
  fraction: number
  color?: ColorName
}

export function ProgressBar({ label, fraction, color = 'textPrimary' }: ProgressBarProps): ReactNode {
  const colors = useColors()
  const percent = Math.round(Math.min(1, fraction) * 100)
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={[styles.bar, { backgroundColor: colors.separator }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}
