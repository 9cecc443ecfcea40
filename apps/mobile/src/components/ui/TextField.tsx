import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import { StyleSheet, View } from 'react-native'

import type { FieldProps } from './Field'
import { Field } from './Field'
import { useInputStyles } from './input-styles'
import { TextInput } from './TextInput'

const styles = StyleSheet.create({ multiline: { minHeight: 120, textAlignVertical: 'top' } })

export type TextFieldProps = FieldProps & TextInputProps

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles()
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[inputStyles.frame, error !== undefined && inputStyles.invalidFrame]}>
        <TextInput aria-label={label} style={inputProps.multiline && styles.multiline} {...inputProps} />
      </View>
    </Field>
  )
}
