import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { MAX_FONT_SCALES, SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 56, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  tabTitle: { flex: 1, paddingLeft: SPACING.md },
  title: { flex: 1 },
})

interface HeaderProps {
  title: string
  /** Controls at the end of the header. */
  actions?: ReactNode
}

/** The header of a screen that has nothing to go back to. */
export function TabHeader({ title, actions }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" size="title" font="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.header} style={styles.tabTitle}>{title}</Text>
      {actions}
    </View>
  )
}

/** The header of a pushed or modal screen. `children` replaces the title. */
export function StackHeader({ title, actions, isModal, children }: PropsWithChildren<Partial<HeaderProps> & { isModal?: boolean }>): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={styles.header}>
      <IconButton icon={isModal ? X : ChevronLeft} label={t(isModal ? 'close' : 'back')} onPress={router.back} />
      {children ?? <Text role="heading" size="figure" font="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.header} style={styles.title}>{title}</Text>}
      {actions}
    </View>
  )
}
