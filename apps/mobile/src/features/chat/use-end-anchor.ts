import type { FlashListRef } from '@shopify/flash-list'
import type { RefObject } from 'react'
import { useRef } from 'react'
import type { ScrollViewProps } from 'react-native'

const END_THRESHOLD = 120

/** Props that keep a list at its end when the keyboard or the composer shrinks it. FlashList follows new rows only. */
export function useEndAnchor<Row>(listRef: RefObject<FlashListRef<Row> | null>): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  const isAtEndRef = useRef(true)
  const offsetRef = useRef(0)
  return {
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD
      // A shrinking viewport also increases the distance to the end, so only scrolling up releases the anchor.
      isAtEndRef.current = isNearEnd || (isAtEndRef.current && contentOffset.y >= offsetRef.current)
      offsetRef.current = contentOffset.y
    },
    onLayout() {
      if (isAtEndRef.current) {
        listRef.current?.scrollToEnd({ animated: false })
      }
    },
  }
}
