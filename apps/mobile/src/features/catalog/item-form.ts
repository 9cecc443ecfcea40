import { itemFieldsSchema } from '@recado/contracts/catalog'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'

import { VENUE_FORM_SHAPE } from '@/features/events/venue-form'

export const itemFormSchema = itemFieldsSchema.extend(VENUE_FORM_SHAPE)

export type ItemControl = Control<z.input<typeof itemFormSchema>, unknown, z.output<typeof itemFormSchema>>
