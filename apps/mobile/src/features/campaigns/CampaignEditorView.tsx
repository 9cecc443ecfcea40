import type { Campaign, CampaignInput } from '@recado/contracts/campaigns'
import { campaignInputSchema, MAX_CAMPAIGN_NAME_LENGTH } from '@recado/contracts/campaigns'
import type { Template } from '@recado/contracts/templates'
import { addHours } from 'date-fns/addHours'
import { startOfHour } from 'date-fns/startOfHour'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormDateTimeField } from '@/components/form/FormDateTimeField'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { SwitchField } from '@/components/ui/SwitchField'
import { requireHeaderFile } from '@/features/templates/header-file-check'
import { formatTemplateName } from '@/features/templates/template-formatters'

import type { AudienceOptions } from './AudienceField'
import { AudienceField } from './AudienceField'
import { buildCampaignFields, buildEmptyVariables } from './campaign-form'
import { MessageFields } from './MessageFields'
import { TemplateField } from './TemplateField'

interface CampaignEditorViewProps {
  draft: Campaign | undefined
  draftTemplate: Template | undefined
  audienceOptions: AudienceOptions
  /** The keys of the custom customer fields. */
  dataKeys: string[]
  onSubmit: (input: CampaignInput) => Promise<Campaign>
  onSaved: (campaign: Campaign) => void
}

function getDefaultStartTime(): string {
  return startOfHour(addHours(new Date(), 2)).toISOString()
}

export function CampaignEditorView({ draft, draftTemplate, audienceOptions, dataKeys, onSubmit, onSaved }: CampaignEditorViewProps): ReactNode {
  const { t } = useTranslation('campaigns')
  const [template, setTemplate] = useState(draftTemplate)
  const form = useSchemaForm(campaignInputSchema.check(requireHeaderFile(template?.headerType ?? 'none')), buildCampaignFields(draft))
  const { control } = form
  const { field: scheduleField } = useController({ control, name: 'scheduledAt' })
  const isScheduled = Boolean(scheduleField.value)
  const defaultName = template && formatTemplateName(template.name).slice(0, MAX_CAMPAIGN_NAME_LENGTH)

  function selectTemplate(selectedTemplate: Template): void {
    form.unregister('variables')
    form.setValue('variables', buildEmptyVariables(selectedTemplate))
    form.setValue('mediaKey', selectedTemplate.mediaKey)
    setTemplate(selectedTemplate)
  }

  return (
    <EditorScreen title={t('newCampaign')} form={form} submitLabel={t('review')} onSubmit={input => onSubmit({ ...input, name: input.name || defaultName })} onSaved={onSaved}>
      <TemplateField control={control} template={template} onSelect={selectTemplate} />
      {template && <MessageFields key={template.id} control={control} template={template} dataKeys={dataKeys} />}
      <AudienceField control={control} options={audienceOptions} />
      <FormTextField control={control} name="name" label={t('name')} placeholder={defaultName} maxLength={MAX_CAMPAIGN_NAME_LENGTH} />
      <SwitchField label={t('sendLater')} hint={t('sendLaterHint')} value={isScheduled} onChange={isOn => scheduleField.onChange(isOn ? getDefaultStartTime() : null)} />
      {isScheduled && <FormDateTimeField control={control} name="scheduledAt" />}
    </EditorScreen>
  )
}
