import { z } from 'zod'

export const sourceSchema = z.object({
  kind: z.enum(['guidelines', 'file', 'note', 'catalog', 'agenda', 'sales']),
  title: z.string(),
  excerpt: z.string(),
})
export type Source = z.infer<typeof sourceSchema>
