import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { FieldProps } from './Field'
import { Field } from './Field'
import { useInputStyles } from './input-styles'
import type { TextInputProps } from './TextInput'
import { TextInput } from './TextInput'

const styles = StyleSheet.create({ multiline: { minHeight: 120, textAlignVertical: 'top' } })

export type TextFieldProps = FieldProps & TextInputProps

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles()
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[inputStyles.frame, error !== undefined && inputStyles.invalidFrame]}>
        <TextInput aria-label={label} accessibilityHint={error ?? hint} style={inputProps.multiline && styles.multiline} {...inputProps} />
      </View>
    </Field>
  )
}
