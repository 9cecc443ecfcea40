import type { KnowledgeNoteInput } from '@recado/contracts/knowledge'
import { z } from 'zod'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'

import { KNOWLEDGE_KEY } from './knowledge-queries'

async function changeKnowledge(method: 'POST' | 'PUT' | 'DELETE', path: string, body?: KnowledgeNoteInput): Promise<void> {
  await requestApi(path, { method, body, schema: z.unknown() })
  await invalidateCache({ queryKey: KNOWLEDGE_KEY })
}

/** Creates a note when `noteId` is undefined. */
export async function saveNote(noteId: string | undefined, note: KnowledgeNoteInput): Promise<void> {
  await (noteId ? changeKnowledge('PUT', `/api/knowledge-notes/${noteId}`, note) : changeKnowledge('POST', '/api/knowledge-notes', note))
}

export async function deleteNote(noteId: string): Promise<void> {
  await changeKnowledge('DELETE', `/api/knowledge-notes/${noteId}`)
}

export async function deleteFile(fileId: string): Promise<void> {
  await changeKnowledge('DELETE', `/api/knowledge-files/${fileId}`)
}

export async function dismissQuestion(questionId: string): Promise<void> {
  await changeKnowledge('DELETE', `/api/unanswered-questions/${questionId}`)
}
