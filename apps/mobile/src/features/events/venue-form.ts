import { venueSchema } from '@recado/contracts/events'
import { z } from 'zod'

const blankAsNullSchema = z.string().transform((text): string | null | undefined => text.trim() || null)

/** Meeting apps display their links without a scheme, as in `meet.google.com/abc`. */
function addMissingScheme(link: string | null | undefined): string | null | undefined {
  return link && !link.includes('://') ? `https://${link}` : link
}

export const VENUE_FORM_SHAPE = {
  location: blankAsNullSchema.pipe(venueSchema.shape.location),
  videoLink: blankAsNullSchema.transform(addMissingScheme).pipe(venueSchema.shape.videoLink),
}
