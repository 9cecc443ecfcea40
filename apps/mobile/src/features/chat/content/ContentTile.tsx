import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { createThemedStyles, useColors } from '@/theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minWidth: 180,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  labels: { flexShrink: 1 },
}))

interface ContentTileProps {
  icon: LucideIcon
  title: string
  description?: string | null
  isBusy?: boolean
  onPress?: () => void
}

/** A file, place, contact or cart inside a bubble. */
export function ContentTile({ icon, title, description, isBusy, onPress }: ContentTileProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const content = (
    <>
      {isBusy ? <ActivityIndicator color={colors.textSecondary} /> : <Icon icon={icon} />}
      <View style={styles.labels}>
        <Text font="medium" numberOfLines={2}>{title}</Text>
        {Boolean(description) && <Text size="secondary" color="textSecondary">{description}</Text>}
      </View>
    </>
  )
  return onPress ? <Touchable disabled={isBusy} style={styles.tile} onPress={() => onPress()}>{content}</Touchable> : <View style={styles.tile}>{content}</View>
}
