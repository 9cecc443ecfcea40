import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { Option } from './OptionSheet'
import { Text } from './Text'
import { Touchable } from './Touchable'

const SEGMENT_HIT_SLOP = { top: 5, bottom: 5 }

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADIUS.md + 2, backgroundColor: colors.controlBackground },
  insetTrack: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  segment: { flex: 1, minHeight: 34, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.md },
  selectedSegment: { backgroundColor: colors.surface },
  label: { textAlign: 'center' },
}))

interface SegmentedControlProps<Value> {
  options: Option<Value>[]
  value: Value
  /** Adds the screen's margins, for use directly under a header. */
  isInset?: boolean
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({ options, value, isInset, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.track, isInset && styles.insetTrack]}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          hitSlop={SEGMENT_HIT_SLOP}
          style={[styles.segment, option.value === value && styles.selectedSegment]}
          onPress={() => onChange(option.value)}
        >
          <Text size="secondary" font="medium" style={styles.label}>{option.label}</Text>
        </Touchable>
      ))}
    </View>
  )
}
