import type { Item } from '@recado/contracts/catalog'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Package from 'lucide-react-native/icons/package'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MediaImage } from '@/components/common/MediaImage'
import { Icon } from '@/components/ui/Icon'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS } from '@/theme/tokens'

const KIND_ICONS = { product: Package, service: CalendarClock }

const useStyles = createThemedStyles(colors => ({
  frame: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colors.controlBackground },
}))

/** A square with the item's first image, or the icon of its kind. Without `size` it fills the available width. */
export function ItemCover({ item, size }: { item: Item, size?: number }): ReactNode {
  const styles = useStyles()
  const [imageKey] = item.imageKeys
  return (
    <View style={[styles.frame, { width: size }]}>
      {imageKey ? <MediaImage mediaId={imageKey} style={StyleSheet.absoluteFill} /> : <Icon icon={KIND_ICONS[item.kind]} size={24} color="textSecondary" />}
    </View>
  )
}
