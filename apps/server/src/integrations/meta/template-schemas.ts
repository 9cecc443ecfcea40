import type { TemplateContent } from '@recado/contracts/template-content'
import { BUTTON_TYPES, HEADER_TYPES } from '@recado/contracts/template-content'
import type { Template, TemplateApproval } from '@recado/contracts/templates'
import { TEMPLATE_CATEGORIES } from '@recado/contracts/templates'
import { z } from 'zod'

import { optionalTextSchema, storableTextSchema } from './webhook-schemas.ts'

export interface ProviderTemplate extends Pick<Template, 'name' | 'language' | 'category' | 'approval' | 'rejectionReason' | 'isSupported'> {
  externalId: string
  content: TemplateContent
}

/** By Meta's template status or webhook event. */
export const APPROVAL_BY_STATUS = new Map<string, TemplateApproval>([
  ['APPROVED', 'approved'],
  ['REINSTATED', 'approved'],
  ['PENDING', 'pending'],
  ['IN_APPEAL', 'pending'],
  ['REJECTED', 'rejected'],
  ['PAUSED', 'paused'],
  ['DISABLED', 'disabled'],
])

export const rejectionReasonSchema = optionalTextSchema.transform(reason => reason === 'NONE' ? null : reason)

const enumNameSchema = z.string().toLowerCase()
const textSchema = storableTextSchema.default('')

const buttonSchema = z
  .object({ type: enumNameSchema.pipe(z.enum(BUTTON_TYPES)), text: textSchema, url: textSchema, phone_number: textSchema })
  .transform(({ type, text, url, phone_number }) => ({ type, text, value: url || phone_number }))

/** Null for a component that Recado cannot fill. */
const componentSchema = z.object({
  type: enumNameSchema.pipe(z.enum(['header', 'body', 'footer', 'buttons'])),
  format: enumNameSchema.pipe(z.enum(HEADER_TYPES)).optional(),
  text: textSchema,
  buttons: z.array(buttonSchema).optional(),
}).nullable().catch(null)

function convertComponents(components: z.infer<typeof componentSchema>[]): TemplateContent {
  const componentByType = new Map(components.map(component => [component?.type, component]))
  return {
    headerType: componentByType.get('header')?.format ?? 'none',
    headerText: componentByType.get('header')?.text ?? '',
    body: componentByType.get('body')?.text ?? '',
    footer: componentByType.get('footer')?.text ?? '',
    buttons: componentByType.get('buttons')?.buttons ?? [],
  }
}

export const submissionSchema = z.object({
  id: z.string(),
  status: z.string().transform(status => APPROVAL_BY_STATUS.get(status) ?? 'disabled'),
  category: enumNameSchema.pipe(z.enum(TEMPLATE_CATEGORIES)).catch('marketing'),
})

export const providerTemplateSchema = submissionSchema
  .extend({ name: z.string(), language: z.string(), rejected_reason: rejectionReasonSchema, components: z.array(componentSchema).default([]) })
  .transform((template): ProviderTemplate => ({
    externalId: template.id,
    name: template.name,
    language: template.language,
    category: template.category,
    approval: template.status,
    rejectionReason: template.rejected_reason,
    content: convertComponents(template.components),
    isSupported: template.category !== 'authentication' && !template.components.includes(null),
  }))
