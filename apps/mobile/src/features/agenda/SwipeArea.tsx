import type { PropsWithChildren, ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { PRESS_SPRING } from '@/theme/tokens'

const ACTIVATION_DISTANCE = 16
const MIN_SWIPE_DISTANCE = 48
const DRAG_RATIO = 0.4

interface SwipeAreaProps {
  style?: ViewStyle
  /** `direction` is 1 for the next period and -1 for the previous one. */
  onSwipe: (direction: number) => void
}

export function SwipeArea({ style, onSwipe, children }: PropsWithChildren<SwipeAreaProps>): ReactNode {
  const offset = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offset.set(translationX * DRAG_RATIO),
    onDeactivate: ({ translationX, canceled }) => {
      offset.set(withSpring(0, PRESS_SPRING))
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX))
      }
    },
  })
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  )
}
