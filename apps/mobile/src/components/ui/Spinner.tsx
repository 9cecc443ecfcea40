import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { useColors } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACING.xl } })

export function Spinner(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} style={styles.spinner} />
}
