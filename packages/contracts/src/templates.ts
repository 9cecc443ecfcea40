import { z } from 'zod'

import { createPageSchema, idSchema, pageQuerySchema } from './common.ts'
import {
  BUTTON_TYPES,
  HEADER_TYPES,
  isMediaHeader,
  listTemplateVariables,
  MAX_TEMPLATE_BODY_LENGTH,
  MAX_TEMPLATE_LINE_LENGTH,
  templateContentSchema,
  variableKeySchema,
  variableValueSchema,
} from './template-content.ts'
import { listViolatedRules, MAX_BUTTON_COUNT } from './template-rules.ts'

export const TEMPLATE_ERROR_STATUSES = {
  template_not_approved: 409,
  template_name_in_use: 409,
  template_limit_reached: 409,
  template_is_automatic: 409,
  customer_without_phone: 409,
  template_refused: 422,
  template_too_many_variables: 422,
  template_value_missing: 422,
  template_values_too_long: 422,
  template_media_required: 422,
} as const

export const MAX_BUTTON_TEXT_LENGTH = 25

export const TEMPLATE_APPROVALS = ['pending', 'approved', 'rejected', 'paused', 'disabled'] as const
export type TemplateApproval = typeof TEMPLATE_APPROVALS[number]

export const CREATABLE_CATEGORIES = ['marketing', 'utility'] as const
export const TEMPLATE_CATEGORIES = [...CREATABLE_CATEGORIES, 'authentication'] as const

export const templateSchema = templateContentSchema.extend({
  id: idSchema,
  businessId: idSchema,
  /** The WhatsApp number that sends it. */
  channelId: idSchema,
  name: z.string(),
  language: z.string(),
  category: z.enum(TEMPLATE_CATEGORIES),
  /** The number of variables in all components. */
  variables: z.int(),
  approval: z.enum(TEMPLATE_APPROVALS),
  /** Meta's code, such as `INVALID_FORMAT`. */
  rejectionReason: z.string().nullable(),
  /** Meta's own explanation of a rejection or pause. */
  reviewNote: z.string().nullable(),
  /** The header file that was submitted for review. */
  mediaKey: idSchema.nullable(),
  /** False when it has a component that Recado cannot fill, such as a carousel. */
  isSupported: z.boolean(),
  /** Whether Recado submitted it, under one of `AUTOMATIC_TEMPLATE_NAMES`. */
  isAutomatic: z.boolean(),
})
export type Template = z.infer<typeof templateSchema>

export const templatePageSchema = createPageSchema(templateSchema)

export const AUTOMATIC_TEMPLATE_NAMES = {
  reminder: 'recado_reminder',
  bookingUpdate: 'recado_booking_update',
  paymentLink: 'recado_payment_link',
  receipt: 'recado_receipt',
  order: 'recado_order',
  /** Only members send it, so that a business without templates of its own can answer after the window closes. */
  answer: 'recado_answer',
}

export const templateQuerySchema = pageQuerySchema.extend({
  sendable: z.stringbool().optional(),
  excludeAutomatic: z.stringbool().optional(),
  channelId: idSchema.optional(),
  name: z.string().max(512).optional(),
})
export type TemplateQuery = z.infer<typeof templateQuerySchema>

const lineSchema = z.string().trim().max(MAX_TEMPLATE_LINE_LENGTH).default('')

const buttonInputSchema = z.object({
  type: z.enum(BUTTON_TYPES),
  text: z.string().trim().min(1).max(MAX_BUTTON_TEXT_LENGTH),
  value: z.string().trim().max(2000).default(''),
})

export const templateInputSchema = z.object({
  /** Defaults to the first connected WhatsApp number. */
  channelId: idSchema.optional(),
  name: z.string().min(1).max(512).refine(name => /^[a-z0-9_]*$/.test(name), { params: { messageKey: 'templateNameInvalid' } }),
  language: z.string().regex(/^[a-z]{2,3}(?:_[A-Z]{2})?$/),
  category: z.enum(CREATABLE_CATEGORIES).default('marketing'),
  headerType: z.enum(HEADER_TYPES).default('none'),
  headerText: lineSchema,
  mediaKey: idSchema.nullish(),
  body: z.string().trim().min(1).max(MAX_TEMPLATE_BODY_LENGTH),
  footer: lineSchema,
  buttons: z.array(buttonInputSchema).max(MAX_BUTTON_COUNT).default([]),
  /** A sample value for each variable key, which Meta's review requires. */
  examples: z.record(variableKeySchema, z.string().trim().max(200).default('')).default({}),
}).overwrite(input => ({
  ...input,
  headerText: input.headerType === 'text' ? input.headerText : '',
  mediaKey: isMediaHeader(input.headerType) ? input.mediaKey : null,
})).superRefine((input, context) => {
  function addIssue(path: (string | number)[], messageKey: string): void {
    context.addIssue({ code: 'custom', path, params: { messageKey } })
  }

  for (const rule of listViolatedRules(input)) {
    addIssue(rule.path, rule.messageKey)
  }
  for (const { key } of listTemplateVariables(input)) {
    if (!input.examples[key]) {
      addIssue(['examples', key], 'required')
    }
  }
  if (input.headerType === 'text' && !input.headerText) {
    addIssue(['headerText'], 'required')
  }
  if (isMediaHeader(input.headerType) && !input.mediaKey) {
    addIssue(['mediaKey'], 'headerFileRequired')
  }
})
export type TemplateFields = z.input<typeof templateInputSchema>
export type TemplateInput = z.infer<typeof templateInputSchema>

export const templateMessageInputSchema = z.object({
  templateId: idSchema,
  customerId: idSchema,
  values: z.record(variableKeySchema, variableValueSchema).default({}),
  /** Required for an image, video or document header. */
  mediaKey: idSchema.nullish(),
  idempotencyKey: z.string().min(1).max(64).optional(),
})
export type TemplateMessageInput = z.infer<typeof templateMessageInputSchema>

/** Meta's language code for one of the app's locales. */
export function getTemplateLanguage(locale: string): string {
  return locale.replace('-', '_')
}
