import type { ReactNode } from 'react'
import { View } from 'react-native'

import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

import type { StatusAppearance } from './AmountStatus'

const useStyles = createThemedStyles(colors => ({
  row: { gap: SPACING.xs, marginHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.separator },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}))

interface StatusRowProps {
  title: string
  status: StatusAppearance
  children: ReactNode
  onPress: () => void
}

/** A list row of a template or campaign. */
export function StatusRow({ title, status, children, onPress }: StatusRowProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      <View style={styles.heading}>
        <Text font="semibold" numberOfLines={1} style={styles.title}>{title}</Text>
        <StatusLabel {...status} />
      </View>
      {children}
    </Touchable>
  )
}
