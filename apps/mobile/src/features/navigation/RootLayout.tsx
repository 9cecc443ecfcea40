import { QueryClientProvider } from '@tanstack/react-query'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ToastHost } from '@/components/ui/ToastHost'
import { queryClient } from '@/lib/query-client'
import { useColors } from '@/theme/theme'

import { RootNavigator } from './RootNavigator'
import { useStartup } from './use-startup'

export function RootLayout(): ReactNode {
  const colors = useColors()
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme
  const { isReady } = useStartup()
  if (!isReady) {
    return null
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}>
            <StatusBar style="auto" />
            <RootNavigator />
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
