import { z } from 'zod'

/** Text as PostgreSQL can store it: without U+0000 and unpaired surrogates. */
export const storableTextSchema = z.string().transform(text => text.replaceAll('\0', '').toWellFormed())

/** A field that Meta may omit, leave empty or send in another type. */
export const optionalTextSchema = storableTextSchema.nullish().catch(null).transform(text => text || null)

/** The length bound keeps an id within the size limit of an index entry. */
export const externalIdSchema = storableTextSchema.pipe(z.string().min(1).max(512))

export const optionalExternalIdSchema = externalIdSchema.nullable().default(null).catch(null)

/** An array that keeps its valid items, so that one malformed item does not discard its batch. */
export function createBatchSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema.nullable().catch(null)).default([]).catch([]).transform(items => items.filter(item => item !== null))
}

export const optionalUrlSchema = storableTextSchema.pipe(z.url({ protocol: /^https?$/ })).optional().catch(undefined)

/** Null when every line is absent or empty. */
export function joinLines(lines: (string | null | undefined)[]): string | null {
  return lines.filter(Boolean).join('\n') || null
}
