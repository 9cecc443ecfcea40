import { listWords } from '@recado/contracts/text'
import { z } from 'zod'

import type { ReplyRequest } from '../../src/integrations/ai/responder.ts'
import { callTool } from '../../test/fakes/responder.ts'

const MIN_KEYWORD_LENGTH = 4

export const sourceSchema = z.object({ id: z.string(), title: z.string(), text: z.string() })
export const recordSchema = sourceSchema.extend({ recordId: z.string() })
/** The Simulator returns no link. */
export const creationSchema = z.object({ paymentLink: sourceSchema.nullish() })

const itemSchema = recordSchema.extend({ durationMin: z.number().nullable() })
export type CatalogItem = z.infer<typeof itemSchema>

/** Its message is the error code that the tool returned. */
export class ToolRefusedError extends Error {}

export async function runTool<Result>(request: ReplyRequest, name: string, input: object, resultSchema: z.ZodType<Result>): Promise<Result> {
  if (!request.tools.some(tool => tool.name === name)) {
    throw new ToolRefusedError('tool_unavailable')
  }
  const result = await callTool(request, name, input)
  const refusal = z.object({ error: z.string() }).safeParse(result)
  if (refusal.success) {
    throw new ToolRefusedError(refusal.data.error)
  }
  return resultSchema.parse(result)
}

export async function listCatalogItems(request: ReplyRequest): Promise<CatalogItem[]> {
  const { items } = await runTool(request, 'searchCatalog', { query: '' }, z.object({ items: z.array(itemSchema) }))
  return items
}

/** The item whose name shares most words with `text`. */
export async function findNamedItem(request: ReplyRequest, text: string): Promise<CatalogItem | undefined> {
  const keywords = listWords(text).filter(word => word.length >= MIN_KEYWORD_LENGTH)
  const countMatches = (item: CatalogItem): number => listWords(item.title).filter(word => keywords.includes(word)).length
  const items = await listCatalogItems(request)
  return items.filter(item => countMatches(item) > 0).sort((first, second) => countMatches(second) - countMatches(first))[0]
}

export function getPaymentUrl({ paymentLink }: z.infer<typeof creationSchema>): string | undefined {
  return paymentLink?.text.match(/http\S+/)?.[0]
}
