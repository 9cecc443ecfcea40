import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useHasOpenSheet } from './sheet-store'

const styles = StyleSheet.create({ content: { flex: 1 } })

/** Renders sheets above `children`, which screen readers skip while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const hasOpenSheet = useHasOpenSheet()

  return (
    <BottomSheetModalProvider>
      {/* Without `collapsable`, toggling `aria-hidden` would create a native view and reparent the navigator. */}
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>{children}</View>
    </BottomSheetModalProvider>
  )
}
