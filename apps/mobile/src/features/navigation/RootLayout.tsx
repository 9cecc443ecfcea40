import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { QueryClientProvider } from '@tanstack/react-query'
import { DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ToastHost } from '@/components/ui/ToastHost'
import { queryClient } from '@/lib/query-client'
import { useColors } from '@/theme/theme'

import { RootNavigator } from './RootNavigator'
import { useStartup } from './use-startup'

export function RootLayout(): ReactNode {
  const colors = useColors()
  const { isReady } = useStartup()
  if (!isReady) {
    return null
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } }}>
            <StatusBar style="auto" />
            <BottomSheetModalProvider>
              <RootNavigator />
            </BottomSheetModalProvider>
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
