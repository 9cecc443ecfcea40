import { z } from 'zod'

import { idSchema, timestampSchema } from './common.ts'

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
