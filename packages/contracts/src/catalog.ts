import { z } from 'zod'

import { createPageSchema, idSchema, pageQuerySchema, searchSchema } from './common.ts'
import { venueSchema } from './events.ts'
import { MEGABYTE } from './media.ts'
import { priceSchema } from './money.ts'
import { CURRENCY_CODES } from './regions.ts'

export const CATALOG_ERROR_STATUSES = {
  out_of_stock: 409,
} as const

export const MAX_ITEM_IMAGE_COUNT = 5
export const MAX_ITEM_IMAGE_BYTES = 15 * MEGABYTE

export const ITEM_KINDS = ['product', 'service'] as const
export type ItemKind = typeof ITEM_KINDS[number]

export const itemSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: z.string(),
  description: z.string(),
  price: z.string(),
  currency: z.string(),
  /** Media ids. The first image is the cover. */
  imageKeys: z.array(idSchema),
  kind: z.enum(ITEM_KINDS),
  /** Null when stock is not counted. */
  stock: z.int().nullable(),
  active: z.boolean(),
  /** Null for a product, and for a service that is not booked by time. */
  durationMin: z.int().nullable(),
  isOnline: z.boolean(),
  isPrepaid: z.boolean(),
  /** A booking gets `videoLink` if the service is online, and `location` otherwise. */
  location: z.string().nullable(),
  videoLink: z.string().nullable(),
})
export type Item = z.infer<typeof itemSchema>

export const itemPageSchema = createPageSchema(itemSchema)

export const itemQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  kind: z.enum(ITEM_KINDS).optional(),
  active: z.stringbool().optional(),
})
export type ItemQuery = z.infer<typeof itemQuerySchema>

export const itemFieldsSchema = z.object({
  name: z.string().trim().min(1).max(100),
  description: z.string().trim().max(1000),
  price: priceSchema,
  currency: z.string().refine(code => CURRENCY_CODES.includes(code)),
  imageKeys: z.array(idSchema).max(MAX_ITEM_IMAGE_COUNT),
  kind: z.enum(ITEM_KINDS),
  stock: z.int().min(0).max(1_000_000).nullable(),
  active: z.boolean(),
  durationMin: z.int().min(5).max(720).nullable(),
  isOnline: z.boolean(),
  isPrepaid: z.boolean(),
  ...venueSchema.shape,
})
export type ItemFields = z.infer<typeof itemFieldsSchema>

export const itemUpdateSchema = itemFieldsSchema.partial()
export type ItemUpdate = z.infer<typeof itemUpdateSchema>

/** By default an item is an active product in the business currency, without a stock count. */
export const itemInputSchema = itemUpdateSchema.required({ name: true, price: true })
export type ItemInput = z.infer<typeof itemInputSchema>

export const itemImageSchema = z.object({ imageKey: idSchema })
