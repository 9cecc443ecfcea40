import type { KnowledgeNoteInput } from '@recado/contracts/knowledge'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { showSuccess } from '@/lib/feedback'

import { saveNote } from './knowledge-mutations'
import { useNoteQuery } from './knowledge-queries'
import { NoteEditorView } from './NoteEditorView'

interface NoteEditorContainerProps {
  /** The note to edit. The other props prepare a new one. */
  noteId?: string
  question?: string
  questionId?: string
  wrongAnswer?: string
}

export function NoteEditorContainer({ noteId, question = '', questionId, wrongAnswer }: NoteEditorContainerProps): ReactNode {
  const { t } = useTranslation('knowledge')
  const noteQuery = useNoteQuery(noteId)
  const saveMutation = useMutation({ mutationFn: (note: KnowledgeNoteInput) => saveNote(noteId, note), onSuccess: () => showSuccess(t('notes.saved')) })

  if (!noteId) {
    const title = t(wrongAnswer ? 'notes.fixTitle' : 'notes.newTitle')
    return <NoteEditorView title={title} note={{ title: question, text: '', questionId }} wrongAnswer={wrongAnswer} onSubmit={saveMutation.mutateAsync} />
  }
  if (!noteQuery.data) {
    return <PendingEditor title={t('notes.editTitle')} query={noteQuery} />
  }
  return <NoteEditorView title={t('notes.editTitle')} note={noteQuery.data} onSubmit={saveMutation.mutateAsync} />
}
