import type { Locale } from '@recado/contracts/businesses'

/** Every field is plain text. */
export interface Email {
  to: string
  locale: Locale
  subject: string
  heading: string
  /** A one-time code, shown prominently under the heading. */
  code?: string
  paragraphs: string[]
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>
}
