import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { SPACING } from '@/theme/tokens'

// Leaves room for the error under the focused field.
const KEYBOARD_OFFSET = 56

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm } })

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardDismissMode="interactive" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </KeyboardAwareScrollView>
  )
}
