import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'

import { useDeviceServices } from '@/device/device-services'
import { persistSession, restoreSession } from '@/features/auth/session-persistence'
import { restoreLanguage } from '@/lib/i18n'
import { subscribeToDeviceState } from '@/lib/query-client'
import { useSessionStore } from '@/lib/session-store'
import { FONT_ASSETS } from '@/theme/fonts'

void SplashScreen.preventAutoHideAsync()

/** Loads what the first screen needs, behind the splash screen. */
export function useStartup(): { isReady: boolean } {
  const services = useDeviceServices()
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const isSessionRestored = useSessionStore(state => state.isRestored)
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null)

  useEffect(() => subscribeToDeviceState(), [])

  useEffect(() => {
    void restoreLanguage().finally(() => restoreSession(services))
    return persistSession(services)
  }, [services])

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide()
    }
  }, [isReady])

  return { isReady }
}
