import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import { IconButton } from '@/components/ui/IconButton'
import { useInputStyles } from '@/components/ui/input-styles'
import { TextInput } from '@/components/ui/TextInput'

import type { FormControlProps } from './form-control'

const MAX_ENTRY_LENGTH = 40

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  frame: { paddingRight: 0 },
})

interface ListProps {
  label: string
  hint?: string
  placeholder?: string
}

/** A list of short texts, such as tags. Text that is typed and not yet added is part of the value, so saving keeps it. */
export function FormListField<Input extends FieldValues, Output>({ control, name, label, hint, placeholder }: FormControlProps<Input, Output> & ListProps): ReactNode {
  const { t } = useTranslation()
  const inputStyles = useInputStyles()
  const { field, fieldState } = useController({ control, name })
  const [draft, setDraft] = useState('')
  const values: string[] = field.value ?? []
  const entries = draft.trim() ? values.filter((_value, index) => index !== values.lastIndexOf(draft.trim())) : values

  function changeList(nextEntries: string[], nextDraft: string): void {
    setDraft(nextDraft)
    field.onChange([...nextEntries, nextDraft.trim()].filter(Boolean))
  }

  function addDraft(): void {
    changeList([...new Set(values)], '')
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={[inputStyles.frame, styles.frame]}>
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          value={draft}
          maxLength={MAX_ENTRY_LENGTH}
          submitBehavior="submit"
          onChangeText={text => changeList(entries, text)}
          onSubmitEditing={addDraft}
        />
        <IconButton icon={Plus} label={t('addTo', { name: label })} isDisabled={!draft.trim()} onPress={addDraft} />
      </View>
      {entries.length > 0 && (
        <View style={styles.entries}>
          {entries.map(entry => (
            <Chip key={entry} label={entry} icon={X} accessibleLabel={t('removeEntry', { name: entry })} onPress={() => changeList(entries.filter(other => other !== entry), draft)} />
          ))}
        </View>
      )}
    </Field>
  )
}
