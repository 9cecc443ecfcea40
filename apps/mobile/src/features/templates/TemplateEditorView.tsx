import type { Channel } from '@recado/contracts/channels'
import type { Template, TemplateFields, TemplateInput } from '@recado/contracts/templates'
import { CREATABLE_CATEGORIES, getTemplateLanguage, templateInputSchema } from '@recado/contracts/templates'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormSelectField } from '@/components/form/FormSelectField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { TextField } from '@/components/ui/TextField'
import { LANGUAGE_OPTIONS } from '@/lib/i18n'

import { normalizeTemplateName } from './template-form'
import { formatTemplateLanguage } from './template-formatters'
import { TemplateContentFields } from './TemplateContentFields'

interface TemplateEditorViewProps {
  initialFields: TemplateFields
  connectedNumbers: Channel[]
  onSubmit: (input: TemplateInput) => Promise<Template>
  onSaved: (template: Template) => void
}

export function TemplateEditorView({ initialFields, connectedNumbers, onSubmit, onSaved }: TemplateEditorViewProps): ReactNode {
  const { t } = useTranslation('templates')
  const form = useSchemaForm(templateInputSchema, initialFields)
  const { control } = form
  const { field: nameField, fieldState: nameState } = useController({ control, name: 'name' })
  const languages = new Set([...LANGUAGE_OPTIONS.map(({ value }) => getTemplateLanguage(value)), initialFields.language])
  const numberOptions = connectedNumbers.map(channel => ({ value: channel.id, label: channel.handle ?? channel.displayName }))
  return (
    <EditorScreen title={t('newTemplate')} form={form} submitLabel={t('submit')} onSubmit={onSubmit} onSaved={onSaved}>
      <TextField
        label={t('name')}
        hint={t('nameHint')}
        value={nameField.value}
        error={nameState.error?.message}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={text => nameField.onChange(normalizeTemplateName(text))}
      />
      {numberOptions.length > 1 && <FormSelectField control={control} name="channelId" label={t('number')} options={numberOptions} />}
      <FormSelectField
        control={control}
        name="category"
        label={t('category')}
        options={CREATABLE_CATEGORIES.map(value => ({ value, label: t(`categories.${value}`), description: t(`categoryDescriptions.${value}`) }))}
      />
      <FormSelectField control={control} name="language" label={t('language')} options={Array.from(languages, value => ({ value, label: formatTemplateLanguage(value) }))} />
      <TemplateContentFields form={form} />
    </EditorScreen>
  )
}
