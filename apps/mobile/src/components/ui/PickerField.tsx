import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { FieldProps } from './Field'
import { Field } from './Field'
import { Icon } from './Icon'
import { useInputStyles } from './input-styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined
  onPress: () => void
  isDisabled?: boolean
}

/** A field that shows a chosen value and opens its picker. */
export function PickerField({ valueLabel, onPress, isDisabled, ...fieldProps }: PickerFieldProps): ReactNode {
  const { t } = useTranslation()
  const styles = useInputStyles()
  if (isDisabled) {
    // A dimmed control would make the value hard to read.
    return (
      <Field {...fieldProps}>
        <View style={styles.frame}>
          <Text color="textSecondary" style={styles.value}>{valueLabel}</Text>
        </View>
      </Field>
    )
  }
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueLabel}
        style={[styles.frame, fieldProps.error !== undefined && styles.invalidFrame]}
        onPress={onPress}
      >
        <Text color={valueLabel ? 'textPrimary' : 'textSecondary'} style={styles.value}>{valueLabel ?? t('choose')}</Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
    </Field>
  )
}
