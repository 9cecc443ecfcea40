import type { ReactNode } from 'react'
import { StyleSheet, Switch, View } from 'react-native'

import { useColors } from '@/theme/theme'
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens'

import { Text } from './Text'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  labels: { flex: 1, gap: 2 },
})

export interface SwitchFieldProps {
  label: string
  hint?: string
  value: boolean
  isDisabled?: boolean
  onChange: (value: boolean) => void
}

export function SwitchField({ label, hint, value, isDisabled, onChange }: SwitchFieldProps): ReactNode {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text>{label}</Text>
        {hint !== undefined && <Text size="secondary" color="textSecondary">{hint}</Text>}
      </View>
      <Switch aria-label={label} value={value} disabled={isDisabled} trackColor={{ true: colors.success, false: colors.textSecondary }} onValueChange={onChange} />
    </View>
  )
}
