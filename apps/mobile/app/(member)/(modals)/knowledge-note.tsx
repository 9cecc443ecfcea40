import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { NoteEditorContainer } from '@/features/knowledge/NoteEditorContainer'

export default function KnowledgeNoteRoute(): ReactNode {
  const params = useLocalSearchParams<{ noteId?: string, question?: string, questionId?: string, wrongAnswer?: string }>()
  return <NoteEditorContainer {...params} />
}
