import { z } from 'zod'

import { createPageSchema } from './common.ts'

/** Excludes the customer from every campaign. */
export const OPT_OUT_TAG = 'optout'

const customerTagSchema = z.object({ tag: z.string(), customerCount: z.int() })
export type CustomerTag = z.infer<typeof customerTagSchema>

export const customerTagPageSchema = createPageSchema(customerTagSchema)
