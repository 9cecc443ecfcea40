import { tzOffset } from '@date-fns/tz'
import { z } from 'zod'

import { idSchema, timestampSchema } from './common.ts'
import { ROLES } from './permissions.ts'
import { PLANS } from './plans.ts'
import { COUNTRY_CODES, CURRENCY_CODES } from './regions.ts'

export const BUSINESS_ERROR_STATUSES = {
  business_required: 403,
  already_member: 409,
  currency_locked: 409,
} as const

export const LOCALES = ['en', 'es', 'pt-BR'] as const
export type Locale = typeof LOCALES[number]

/** Maps a BCP 47 tag, or an Accept-Language header, to the nearest supported locale. */
export function resolveLocale(languageTag: string | undefined): Locale {
  const language = languageTag?.slice(0, 2).toLowerCase()
  return LOCALES.find(locale => locale.slice(0, 2) === language) ?? 'en'
}

function isValidTimeZone(timeZone: string): boolean {
  // tzOffset also accepts any text that contains an offset such as "+03", so the IANA form is checked first.
  return /^[a-z_/-]+$/i.test(timeZone) && !Number.isNaN(tzOffset(timeZone, new Date(0)))
}

export const businessSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  country: z.string(),
  locale: z.enum(LOCALES),
  plan: z.enum(PLANS),
  aiRepliesUsed: z.int(),
  periodStart: z.iso.date(),
  /** The date on which `aiRepliesUsed` returns to 0. */
  nextPeriodStart: z.iso.date(),
  isCurrencyLocked: z.boolean(),
  deletionRequestedAt: timestampSchema.nullable(),
})
export type Business = z.infer<typeof businessSchema>

const businessInputSchema = z.object({
  name: z.string().trim().min(1).max(80),
  timezone: z.string().max(64).refine(isValidTimeZone),
  currency: z.string().refine(code => CURRENCY_CODES.includes(code)),
  country: z.string().refine(code => COUNTRY_CODES.includes(code)),
  locale: z.enum(LOCALES),
})

export const businessUpdateSchema = businessInputSchema.partial()
export type BusinessUpdate = z.infer<typeof businessUpdateSchema>

export const memberNameSchema = z.string().trim().min(1).max(80)

export const memberUpdateSchema = z.object({ name: memberNameSchema })
export type MemberUpdate = z.infer<typeof memberUpdateSchema>

export const businessSetupSchema = businessInputSchema.extend({ ownerName: memberNameSchema.optional() })
export type BusinessSetup = z.infer<typeof businessSetupSchema>

export const memberSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  authSubject: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  createdAt: timestampSchema,
})
export type Member = z.infer<typeof memberSchema>

/** Both fields are null until the signed-in user creates or joins a business. */
export const accountSchema = z.object({
  member: memberSchema.nullable(),
  business: businessSchema.nullable(),
})
export type Account = z.infer<typeof accountSchema>
