import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import type { Tone } from '@/theme/tokens'

const styles = StyleSheet.create({ column: { alignItems: 'flex-end', gap: 3, marginLeft: 'auto' } })

export interface StatusAppearance {
  label: string
  tone: Tone
}

export interface AmountStatusProps {
  /** Already formatted. */
  amount?: string
  status: StatusAppearance
}

/** An amount above its status, at the end of a row or card. */
export function AmountStatus({ amount, status }: AmountStatusProps): ReactNode {
  return (
    <View style={styles.column}>
      {amount !== undefined && <Text font="mono">{amount}</Text>}
      <StatusLabel {...status} />
    </View>
  )
}
