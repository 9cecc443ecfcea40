import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useColors } from '@/theme/theme'
import type { ColorName } from '@/theme/tokens'

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorName
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const colors = useColors()
  return <View aria-hidden><Glyph size={size} color={colors[color]} /></View>
}
