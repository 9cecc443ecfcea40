import { formatAmountInput, parseAmount } from '@recado/contracts/money'
import type { ReactNode } from 'react'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'

import type { TextFieldProps } from '@/components/ui/TextField'
import { TextField } from '@/components/ui/TextField'
import { useMoneyLocale } from '@/lib/money'

import type { FormControlProps } from './form-control'

/** The value is a decimal string. Text that is not an amount gives an empty string, which the amount schemas reject. */
export function FormAmountField<Input extends FieldValues, Output>(
  { control, name, label, currency, ...props }: FormControlProps<Input, Output> & TextFieldProps & { currency: string },
): ReactNode {
  const locale = useMoneyLocale()
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })
  const [typedText, setTypedText] = useState('')
  const amount: string = value ?? ''
  // An amount that the form sets replaces `typedText`.
  const text = (parseAmount(typedText, locale) ?? '') === amount ? typedText : formatAmountInput(amount, locale)

  function changeText(newText: string): void {
    setTypedText(newText)
    onChange(parseAmount(newText, locale) ?? '')
  }

  return (
    <TextField
      {...props}
      ref={ref}
      label={`${label} (${currency})`}
      inputMode="decimal"
      maxLength={16}
      value={text}
      error={fieldState.error?.message}
      onChangeText={changeText}
      onBlur={onBlur}
    />
  )
}
