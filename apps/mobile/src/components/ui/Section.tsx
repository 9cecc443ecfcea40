import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import { Text } from './Text'

const useStyles = createThemedStyles(colors => ({
  section: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  card: { overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  paddedCard: { gap: SPACING.md, padding: SPACING.lg },
}))

interface SectionProps {
  title?: string
  footer?: string
  /** For content other than list rows, which have padding of their own. */
  isPadded?: boolean
}

/** A card on a screen that has `isGrouped`. */
export function Section({ title, footer, isPadded, children }: PropsWithChildren<SectionProps>): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.section}>
      {title !== undefined && <Text role="heading" size="secondary" font="medium" color="textSecondary" style={styles.label}>{title}</Text>}
      <View style={[styles.card, isPadded && styles.paddedCard]}>{children}</View>
      {footer !== undefined && <Text size="secondary" color="textSecondary" style={styles.label}>{footer}</Text>}
    </View>
  )
}
