import { zodResolver } from '@hookform/resolvers/zod'
import i18next from 'i18next'
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import { useForm } from 'react-hook-form'
import type { z } from 'zod'

import { NAMESPACES } from '@/lib/i18n'

/** A refinement names its text with `params: { messageKey }`, which a namespace translates under `validation`. */
function translateIssue(issue: z.core.$ZodRawIssue): string {
  const { t } = i18next
  if (issue.code === 'custom' && issue.params?.messageKey) {
    return t(`validation.${issue.params.messageKey}`, { ns: NAMESPACES, defaultValue: t('validation.invalid'), replace: issue.params })
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('validation.required')
  }
  if (issue.code === 'too_small') {
    return t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', { minimum: issue.minimum })
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig', { maximum: issue.maximum })
  }
  return t(issue.code === 'invalid_format' && issue.format === 'email' ? 'validation.email' : 'validation.invalid')
}

/** A form that validates with a contract's schema and reports problems in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema, { error: translateIssue }), defaultValues })
}
