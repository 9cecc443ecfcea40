import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { ButtonProps } from './Button'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

const useStyles = createThemedStyles(colors => ({
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
  iconFrame: { padding: SPACING.lg, borderRadius: RADIUS.full, backgroundColor: colors.controlBackground },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.sm },
}))

interface PlaceholderProps {
  icon: LucideIcon
  title: string
  description?: string
  action?: ButtonProps
}

/** Fills an area that is empty or failed to load, and offers the next action. */
export function Placeholder({ icon, title, description, action }: PlaceholderProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.placeholder}>
      <View style={styles.iconFrame}><Icon icon={icon} size={24} color="textSecondary" /></View>
      <Text font="semibold" style={styles.text}>{title}</Text>
      {description !== undefined && <Text color="textSecondary" style={styles.text}>{description}</Text>}
      {action && <View style={styles.action}><Button {...action} /></View>}
    </View>
  )
}
