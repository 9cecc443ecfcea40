import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Handles Android's Back in a step that is not a route. The handler that was enabled last takes precedence. */
export function useAndroidBack(onBack: () => void, { isEnabled = true }: { isEnabled?: boolean } = {}): void {
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    if (!isEnabled) {
      return
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
