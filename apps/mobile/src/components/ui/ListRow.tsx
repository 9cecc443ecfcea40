import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: { flex: 1, gap: 2 },
  value: { maxWidth: '60%', textAlign: 'right' },
})

interface ListRowProps {
  title: string
  description?: string
  descriptionLineCount?: number
  value?: string
  icon?: LucideIcon
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode
  /** Shown at the end. A pressable row defaults to a chevron. */
  accessory?: ReactNode
  isSelected?: boolean
  isDestructive?: boolean
  onPress?: () => void
}

export function ListRow({ title, description, descriptionLineCount, value, icon, leading, accessory, isSelected, isDestructive, onPress }: ListRowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'textPrimary'
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.labels}>
        <Text color={color}>{title}</Text>
        {description !== undefined && <Text size="secondary" color="textSecondary" numberOfLines={descriptionLineCount}>{description}</Text>}
      </View>
      {value !== undefined && <Text color="textSecondary" style={styles.value}>{value}</Text>}
      {accessory ?? (onPress && <Icon icon={ChevronRight} size={16} color="textSecondary" />)}
    </>
  )
  if (!onPress) {
    return <View style={styles.row}>{content}</View>
  }
  return <Touchable aria-selected={isSelected} style={styles.row} onPress={() => onPress()}>{content}</Touchable>
}
