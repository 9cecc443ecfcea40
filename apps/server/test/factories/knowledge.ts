import type { KnowledgeFile, KnowledgeNote, KnowledgeNoteInput } from '@recado/contracts/knowledge'

import { EXTRACTION_QUEUE } from '../../src/modules/knowledge/queues.ts'
import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import type { TestServer } from '../test-server.ts'
import { buildUploadForm } from './media.ts'

/** Uploads a file, runs its extraction and returns its final state. */
export async function importKnowledgeFile(server: TestServer, owner: ApiClient, fileName: string, content: Uint8Array | string): Promise<KnowledgeFile> {
  const { id } = await requireSuccess(owner.post('/api/knowledge-files', buildUploadForm(content, fileName)))
  await server.runJobs(EXTRACTION_QUEUE.name)
  return requireSuccess(owner.get(`/api/knowledge-files/${id}`))
}

export async function createKnowledgeNote(owner: ApiClient, note: KnowledgeNoteInput): Promise<KnowledgeNote> {
  return requireSuccess(owner.post('/api/knowledge-notes', note))
}
