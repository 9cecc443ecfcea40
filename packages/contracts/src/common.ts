import { z } from 'zod'

export const MAX_PAGE_SIZE = 100
const DEFAULT_PAGE_SIZE = 50

/** ISO 8601 allows years that PostgreSQL refuses, such as 0000. */
function isInSupportedYears(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200'
}

export const idSchema = z.uuid()
export const idParamsSchema = z.object({ id: idSchema })
export const timestampSchema = z.iso.datetime({ offset: true })
export const timestampInputSchema = timestampSchema.refine(isInSupportedYears)
export const dateInputSchema = z.iso.date().refine(isInSupportedYears)
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())
export const searchSchema = z.string().trim().max(100)

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
})
export type PageQuery = z.infer<typeof pageQuerySchema>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>, nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
}
