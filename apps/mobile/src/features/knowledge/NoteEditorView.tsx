import type { KnowledgeNoteInput } from '@recado/contracts/knowledge'
import { knowledgeNoteInputSchema } from '@recado/contracts/knowledge'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Field } from '@/components/ui/Field'
import { Text } from '@/components/ui/Text'

interface NoteEditorViewProps {
  title: string
  note: KnowledgeNoteInput
  /** The assistant's answer that the note corrects. */
  wrongAnswer?: string
  onSubmit: (note: KnowledgeNoteInput) => Promise<unknown>
}

export function NoteEditorView({ title, note, wrongAnswer, onSubmit }: NoteEditorViewProps): ReactNode {
  const { t } = useTranslation('knowledge')
  const form = useSchemaForm(knowledgeNoteInputSchema, note)
  const { control } = form
  return (
    <EditorScreen title={title} form={form} onSubmit={onSubmit}>
      <FormTextField control={control} name="title" label={t('notes.title')} placeholder={t('notes.titlePlaceholder')} />
      {wrongAnswer !== undefined && (
        <Field label={t('notes.wrongAnswer')}>
          <Text color="textSecondary" numberOfLines={6} selectable>{wrongAnswer}</Text>
        </Field>
      )}
      <FormTextField control={control} name="text" label={t('notes.text')} hint={t('notes.textHint')} multiline />
    </EditorScreen>
  )
}
