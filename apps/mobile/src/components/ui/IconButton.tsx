import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens'

import { Icon } from './Icon'
import { Touchable } from './Touchable'

const useStyles = createThemedStyles(colors => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { padding: 8, borderRadius: RADIUS.full, backgroundColor: colors.textPrimary },
}))

interface IconButtonProps {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress: () => void
  isFilled?: boolean
  isDisabled?: boolean
}

export function IconButton({ icon, label, onPress, isFilled, isDisabled }: IconButtonProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.target} onPress={() => onPress()}>
      {isFilled ? <View style={styles.circle}><Icon icon={icon} color="surface" /></View> : <Icon icon={icon} size={24} />}
    </Touchable>
  )
}
