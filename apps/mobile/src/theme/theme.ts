import type { ImageStyle, TextStyle, ViewStyle } from 'react-native'
import { StyleSheet, useColorScheme } from 'react-native'

import type { Colors } from './tokens'
import { DARK_COLORS, LIGHT_COLORS } from './tokens'

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS
}

/** Builds a style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS))
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS))
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles
  }
}
