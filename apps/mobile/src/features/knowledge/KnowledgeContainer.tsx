import { KNOWLEDGE_MIME_TYPES } from '@recado/contracts/knowledge'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import type { LocalFile } from '@/device/device-services'
import { showError } from '@/lib/feedback'
import { pickDocument, pickPhoto } from '@/lib/file-pickers'

import { FileList } from './FileList'
import { useFilesQuery, useKnowledgeSummaryQuery, useNotesQuery, useQuestionsQuery } from './knowledge-queries'
import type { KnowledgeTab } from './KnowledgeView'
import { KnowledgeView } from './KnowledgeView'
import { NoteList } from './NoteList'
import { QuestionList } from './QuestionList'
import { useKnowledgeDeletion } from './use-knowledge-deletion'
import { useKnowledgeUploads } from './use-knowledge-uploads'

export function KnowledgeContainer(): ReactNode {
  const [tab, setTab] = useState<KnowledgeTab>('files')
  const { data: summary } = useKnowledgeSummaryQuery()
  const filesQuery = useFilesQuery()
  const notesQuery = useNotesQuery()
  const questionsQuery = useQuestionsQuery()
  const { uploads, startUpload } = useKnowledgeUploads()
  const { confirmFileDeletion, confirmNoteDeletion, confirmDismissal } = useKnowledgeDeletion()

  async function uploadSelection(selection: Promise<LocalFile | null>): Promise<void> {
    const file = await selection.catch(showError)
    if (file) {
      setTab('files')
      startUpload(file)
    }
  }

  function uploadDocument(): void {
    void uploadSelection(pickDocument(Object.values(KNOWLEDGE_MIME_TYPES)))
  }

  function writeNote(): void {
    setTab('notes')
    router.navigate('/knowledge-note')
  }

  return (
    <KnowledgeView
      tab={tab}
      questionCount={summary?.unansweredQuestionCount ?? 0}
      onChangeTab={setTab}
      onPickDocument={uploadDocument}
      onPickPhoto={() => uploadSelection(pickPhoto())}
      onWriteNote={writeNote}
    >
      {tab === 'files' && <FileList query={filesQuery} uploads={uploads} usedBytes={summary?.usedBytes ?? 0} onUpload={uploadDocument} onDelete={confirmFileDeletion} />}
      {tab === 'notes' && (
        <NoteList
          query={notesQuery}
          onCreate={writeNote}
          onEdit={note => router.navigate({ pathname: '/knowledge-note', params: { noteId: note.id } })}
          onDelete={confirmNoteDeletion}
        />
      )}
      {tab === 'questions' && (
        <QuestionList
          query={questionsQuery}
          onAnswer={question => router.navigate({ pathname: '/knowledge-note', params: { questionId: question.id, question: question.text } })}
          onDismiss={confirmDismissal}
        />
      )}
    </KnowledgeView>
  )
}
