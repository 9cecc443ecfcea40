import X from 'lucide-react-native/icons/x'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  field: { flex: 1 },
})

interface RemovableFieldProps {
  /** The accessible name of the remove button. */
  label: string
  canRemove?: boolean
  onRemove: () => void
}

export function RemovableField({ label, canRemove = true, onRemove, children }: PropsWithChildren<RemovableFieldProps>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.field}>{children}</View>
      {canRemove && <IconButton icon={X} label={label} onPress={onRemove} />}
    </View>
  )
}
