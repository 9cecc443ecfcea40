import type { ReactNode } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated'

import { PRESS_SPRING } from '@/theme/tokens'

const SpringPressable = Animated.createAnimatedComponent(Pressable)
const DISABLED_OPACITY = 0.4

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it dims and, unless motion is reduced, shrinks while pressed. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactNode {
  const maxShrink = useReducedMotion() ? 0 : 0.03
  const pressProgress = useSharedValue(0)
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - maxShrink * pressProgress.get() }],
  }))
  return (
    <SpringPressable
      {...props}
      role={role}
      disabled={disabled}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
    />
  )
}
