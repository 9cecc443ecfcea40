import { venueSchema } from '@recado/contracts/events'
import { z } from 'zod'

const blankAsNullSchema = z.string().transform((text): string | null | undefined => text.trim() || null)

export const VENUE_FORM_SHAPE = {
  location: blankAsNullSchema.pipe(venueSchema.shape.location),
  videoLink: blankAsNullSchema.pipe(venueSchema.shape.videoLink),
}
