import type { Locale } from '@recado/contracts/businesses'

export interface DescriptionRequest {
  bytes: Uint8Array
  mime: string
  /** A customer's `message` gets a short description; a `document` gets all of its text. */
  purpose: 'message' | 'document'
  /** The language of the description. Text in the image is never translated. */
  locale: Locale
}

export interface Describer {
  /** Returns an empty text for a blank or illegible image. */
  describeImage: (request: DescriptionRequest) => Promise<string>
}
