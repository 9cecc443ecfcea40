import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useIsOffline } from '@/lib/connectivity'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.xs,
    backgroundColor: colors.warningTint,
  },
}))

export function OfflineBar(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  if (!useIsOffline()) {
    return null
  }
  return (
    <View role="alert" style={styles.bar}>
      <Icon icon={WifiOff} size={14} color="warning" />
      <Text size="secondary" font="medium" color="warning">{t('offline')}</Text>
    </View>
  )
}
