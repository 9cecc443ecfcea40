import { z } from 'zod'

import { createPageSchema, emailSchema, idSchema, pageQuerySchema, searchSchema, timestampSchema } from './common.ts'

export const CUSTOMER_ERROR_STATUSES = {
  phone_in_use: 409,
  invalid_phone: 422,
} as const

/** Lower case, so that "VIP" and "vip" select the same customers. */
export const tagSchema = z.string().trim().toLowerCase().min(1).max(40)

export const customerSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** The customer's id on each channel kind that they have used. */
  externalIds: z.record(z.string(), z.string()),
  tags: z.array(z.string()),
  data: z.record(z.string(), z.string()),
  totalPaid: z.string(),
  lastContactAt: timestampSchema.nullable(),
  rowVersion: z.int(),
})
export type Customer = z.infer<typeof customerSchema>

export const customerSummarySchema = customerSchema.pick({ id: true, displayName: true, phone: true })
export const customerPageSchema = createPageSchema(customerSchema)

export const customerQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional(), tag: tagSchema.optional() })
export type CustomerQuery = z.infer<typeof customerQuerySchema>

export const customerDataSchema = z.record(z.string().trim().min(1).max(40), z.string().trim().max(1000))

/** An empty `phone` or `email` clears the field. */
export const customerInputSchema = z.object({
  displayName: z.string().trim().min(1).max(120),
  phone: z.string().trim().max(40).nullish(),
  email: z.string().trim().transform(text => text || null).pipe(emailSchema.nullable()).nullish(),
  tags: z.array(tagSchema).max(50).transform(tags => [...new Set(tags)]).optional(),
  data: customerDataSchema.refine(data => Object.keys(data).length <= 50).optional(),
})
export type CustomerInput = z.infer<typeof customerInputSchema>

export const customerUpdateSchema = customerInputSchema.partial()
export type CustomerUpdate = z.infer<typeof customerUpdateSchema>
