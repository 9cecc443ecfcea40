import type { Page } from '@recado/contracts/common'
import type { KnowledgeFile, KnowledgeNote, KnowledgeSummary, UnansweredQuestion } from '@recado/contracts/knowledge'
import { knowledgeFilePageSchema, knowledgeNotePageSchema, knowledgeNoteSchema, knowledgeSummarySchema, unansweredQuestionPageSchema } from '@recado/contracts/knowledge'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { z } from 'zod'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

export const KNOWLEDGE_KEY = ['knowledge']

function useKnowledgeListQuery<Item>(path: string, schema: z.ZodType<Page<Item>>): UseInfiniteQueryResult<PagedData<Item>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...KNOWLEDGE_KEY, path],
    queryFn: ({ pageParam, signal }) => requestApi(path, { query: { cursor: pageParam }, schema, signal }),
  })
}

export function useFilesQuery(): UseInfiniteQueryResult<PagedData<KnowledgeFile>> {
  return useKnowledgeListQuery('/api/knowledge-files', knowledgeFilePageSchema)
}

export function useNotesQuery(): UseInfiniteQueryResult<PagedData<KnowledgeNote>> {
  return useKnowledgeListQuery('/api/knowledge-notes', knowledgeNotePageSchema)
}

export function useQuestionsQuery(): UseInfiniteQueryResult<PagedData<UnansweredQuestion>> {
  return useKnowledgeListQuery('/api/unanswered-questions', unansweredQuestionPageSchema)
}

export function useKnowledgeSummaryQuery(): UseQueryResult<KnowledgeSummary> {
  return useQuery({
    queryKey: [...KNOWLEDGE_KEY, 'summary'],
    queryFn: ({ signal }) => requestApi('/api/knowledge-summary', { schema: knowledgeSummarySchema, signal }),
  })
}

export function useNoteQuery(noteId: string | undefined): UseQueryResult<KnowledgeNote> {
  return useQuery({
    queryKey: [...KNOWLEDGE_KEY, 'note', noteId],
    queryFn: ({ signal }) => requestApi(`/api/knowledge-notes/${noteId}`, { schema: knowledgeNoteSchema, signal }),
    enabled: noteId !== undefined,
    // The editor takes its values once, so it must not start from a cached copy.
    gcTime: 0,
  })
}
