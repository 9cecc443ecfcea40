import type { ReactNode } from 'react'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'

import type { Option } from '@/components/ui/OptionSheet'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { PickerField } from '@/components/ui/PickerField'

import type { FormControlProps } from './form-control'

interface SelectProps<Value> {
  label: string
  hint?: string
  options: Option<Value>[]
  isDisabled?: boolean
  /** Called after the form's value has changed. */
  onSelect?: (value: Value) => void
}

export function FormSelectField<Input extends FieldValues, Output, Value>(
  { control, name, options, onSelect, ...fieldProps }: FormControlProps<Input, Output> & SelectProps<Value>,
): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find(option => option.value === field.value)

  function selectValue(value: Value): void {
    field.onChange(value)
    onSelect?.(value)
  }

  return (
    <>
      <PickerField {...fieldProps} valueLabel={selectedOption?.label} error={fieldState.error?.message} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={fieldProps.label}
        options={options}
        selectedValue={selectedOption?.value}
        isOpen={isOpen}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
