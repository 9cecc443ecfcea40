import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useColors } from '@/theme/theme'

import { OfflineBar } from './OfflineBar'

const styles = StyleSheet.create({ screen: { flex: 1 } })

interface ScreenProps {
  header?: ReactNode
  /** Dims the background, for content in `Section` cards. */
  isGrouped?: boolean
}

/** The root of every screen: safe areas, header and the "Offline" bar. */
export function Screen({ header, isGrouped, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const colors = useColors()
  const { top, bottom } = useSafeAreaInsets()
  const backgroundColor = isGrouped ? colors.surfaceSecondary : colors.surface
  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}>
      {header}
      <OfflineBar />
      {children}
    </View>
  )
}
