import type { Template, TemplateQuery } from '@recado/contracts/templates'
import { templatePageSchema, templateSchema } from '@recado/contracts/templates'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

export function useTemplatesQuery(filters: Pick<TemplateQuery, 'sendable' | 'excludeAutomatic' | 'channelId' | 'name'> = {}): UseInfiniteQueryResult<PagedData<Template>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['templates', 'list', filters],
    queryFn: ({ pageParam, signal }) => requestApi('/api/templates', { query: { ...filters, cursor: pageParam }, schema: templatePageSchema, signal }),
  })
}

export function useTemplateQuery(templateId: string | undefined): UseQueryResult<Template> {
  return useQuery({
    queryKey: ['templates', 'detail', templateId],
    queryFn: ({ signal }) => requestApi(`/api/templates/${templateId}`, { schema: templateSchema, signal }),
    enabled: templateId !== undefined,
  })
}
