import type { ReactNode } from 'react'
import type { TextProps as NativeTextProps } from 'react-native'
import { Text as NativeText } from 'react-native'

import { useColors } from '@/theme/theme'
import type { ColorName } from '@/theme/tokens'
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_SIZES } from '@/theme/tokens'

interface TextProps extends NativeTextProps {
  size?: keyof typeof TEXT_SIZES
  font?: keyof typeof FONT_FAMILIES
  color?: ColorName
}

export function Text({ size = 'body', font = 'regular', color = 'textPrimary', style, ...props }: TextProps): ReactNode {
  const colors = useColors()
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALES.content} {...props} style={[TEXT_SIZES[size], { fontFamily: FONT_FAMILIES[font], color: colors[color] }, style]} />
}
