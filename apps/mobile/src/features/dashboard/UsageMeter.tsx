import type { Quota } from '@recado/contracts/billing'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import type { ColorName } from '@/theme/tokens'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({
  meter: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.sm },
})

interface UsageMeterProps {
  label: string
  valueText: string
  quota: Quota
  color?: ColorName
}

export function UsageMeter({ label, valueText, quota, color }: UsageMeterProps): ReactNode {
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <Text>{label}</Text>
        <Text size="secondary" font="mono" color="textSecondary">{valueText}</Text>
      </View>
      <ProgressBar label={label} fraction={quota.used / quota.limit} color={color} />
    </View>
  )
}
