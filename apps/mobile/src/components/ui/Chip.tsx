import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.neutralTint,
  },
  groupedChip: { backgroundColor: colors.controlBackground },
  selectedChip: { backgroundColor: colors.textPrimary },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 6, paddingHorizontal: SPACING.lg },
}))

interface ChipProps {
  label: string
  /** Read by screen readers instead of `label`. */
  accessibleLabel?: string
  onPress: () => void
  icon?: LucideIcon
  isSelected?: boolean
  isDisabled?: boolean
  hasMenu?: boolean
  /** For a screen that has `isGrouped`, whose background equals the default fill. */
  isGrouped?: boolean
}

export function Chip({ label, accessibleLabel = label, onPress, icon, isSelected, isDisabled, hasMenu, isGrouped }: ChipProps): ReactNode {
  const styles = useStyles()
  const color = isSelected ? 'surface' : 'textPrimary'
  return (
    <Touchable aria-label={accessibleLabel} aria-selected={isSelected} disabled={isDisabled} style={styles.target} onPress={() => onPress()}>
      <View style={[styles.chip, isGrouped && styles.groupedChip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text size="secondary" color={color}>{label}</Text>
        {hasMenu && <Icon icon={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  )
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.row} contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  )
}
