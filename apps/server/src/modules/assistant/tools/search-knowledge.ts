import { z } from 'zod'

import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { searchPassages } from '../../knowledge/retrieval.ts'
import type { ReplySession } from '../reply-session.ts'
import { addSource } from '../reply-session.ts'
import { defineTool } from './define-tool.ts'

export function createSearchKnowledgeTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  if (session.hasAllKnowledge) {
    return null
  }
  return defineTool(context, session, {
    name: 'searchKnowledge',
    description: 'Search the files and notes of the business for more sources. Use it before you say that you do not know. '
      + `It matches words, not meaning: try synonyms, and translate the query into the language ${session.business.locale}.`,
    inputSchema: z.object({ query: z.string().min(1).max(200) }),
    async execute({ query }) {
      const passages = await searchPassages(context, session.business, query)
      return { sources: passages.map(passage => addSource(session, passage)) }
    },
  })
}
