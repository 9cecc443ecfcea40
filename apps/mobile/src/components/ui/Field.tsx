import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from './Text'

const styles = StyleSheet.create({ field: { gap: 6 } })

export interface FieldProps {
  label: string
  hint?: string
  /** Replaces the hint. */
  error?: string
}

/** The label above a control and the hint or error under it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View style={styles.field}>
      <Text size="secondary" font="medium">{label}</Text>
      {children}
      {error !== undefined && <Text role="alert" size="secondary" color="danger">{error}</Text>}
      {error === undefined && hint !== undefined && <Text size="secondary" color="textSecondary">{hint}</Text>}
    </View>
  )
}
