import { isMediaHeader, listTemplateVariables } from '@recado/contracts/template-content'
import type { Template, TemplateMessageInput } from '@recado/contracts/templates'
import { templateMessageInputSchema } from '@recado/contracts/templates'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/form/FormTextField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { useAccount } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'
import { useAndroidBack } from '@/lib/use-android-back'

import { FormHeaderFileField } from './FormHeaderFileField'
import { requireHeaderFile } from './header-file-check'
import { TemplatePreview } from './TemplatePreview'
import { useTemplateLabels } from './use-template-labels'

interface TemplateMessageFormProps {
  template: Template
  customerId: string
  onSubmit: (input: TemplateMessageInput) => Promise<unknown>
  onBack: () => void
}

export function TemplateMessageForm({ template, customerId, onSubmit, onBack }: TemplateMessageFormProps): ReactNode {
  const { t } = useTranslation('templates')
  const { getVariableLabel, renderPreview } = useTemplateLabels()
  const { business } = useAccount()
  const isOffline = useIsOffline()
  const variables = listTemplateVariables(template)
  const form = useSchemaForm(templateMessageInputSchema.check(requireHeaderFile(template.headerType)), {
    templateId: template.id,
    customerId,
    mediaKey: template.mediaKey,
    values: Object.fromEntries(variables.map(({ key, name }) => [key, name === 'business' ? business.name : ''])),
  })
  const { control } = form
  const [values = {}, mediaKey] = useWatch({ control, name: ['values', 'mediaKey'] })
  useAndroidBack(onBack)
  return (
    <ScrollContent>
      <TemplatePreview content={renderPreview(template, values)} mediaKey={mediaKey} />
      {isMediaHeader(template.headerType) && <FormHeaderFileField control={control} name="mediaKey" headerType={template.headerType} />}
      {variables.map(variable => <FormTextField key={variable.key} control={control} name={`values.${variable.key}`} label={getVariableLabel(variable, template)} />)}
      <SubmitButton form={form} label={t('send')} isDisabled={isOffline} onSubmit={onSubmit} />
      <Button label={t('chooseAnother')} variant="secondary" onPress={onBack} />
    </ScrollContent>
  )
}
