import type { AssistantProfile, AssistantRequirement, MissingRequirements } from '@recado/contracts/assistant-profile'
import { ASSISTANT_TONES, MAX_CATEGORY_COUNT, MAX_GUIDELINES_LENGTH, STANDARD_COLLECT_FIELDS } from '@recado/contracts/assistant-profile'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormListField } from '@/components/form/FormListField'
import { FormSwitchField } from '@/components/form/FormSwitchField'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Field } from '@/components/ui/Field'
import { SegmentedControl } from '@/components/ui/SegmentedControl'

import { buildProfileFormValues, profileFormSchema } from './profile-form'
import { RequirementLinks } from './RequirementLinks'

interface AssistantProfileViewProps {
  profile: AssistantProfile
  missingRequirements?: MissingRequirements
  onOpenRequirement: (requirement: AssistantRequirement) => void
  onSubmit: (profile: AssistantProfile) => Promise<unknown>
}

export function AssistantProfileView({ profile, missingRequirements, onOpenRequirement, onSubmit }: AssistantProfileViewProps): ReactNode {
  const { t } = useTranslation('assistant')
  const form = useSchemaForm(profileFormSchema, buildProfileFormValues(profile))
  const { control } = form
  const { field: toneField } = useController({ control, name: 'tone' })
  const guidelines = useWatch({ control, name: 'guidelines' })
  const toneOptions = ASSISTANT_TONES.map(tone => ({ value: tone, label: t(`tones.${tone}`) }))

  return (
    <EditorScreen title={t('title')} form={form} onSubmit={onSubmit}>
      <FormTextField control={control} name="name" label={t('name')} hint={t('nameHint')} autoCapitalize="words" />
      <Field label={t('tone')} hint={t(`toneExamples.${toneField.value}`)}>
        <SegmentedControl options={toneOptions} value={toneField.value} onChange={toneField.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="guidelines"
        label={t('guidelines')}
        placeholder={t('guidelinesPlaceholder')}
        hint={t('guidelinesHint', { length: guidelines.length, maximum: MAX_GUIDELINES_LENGTH })}
        multiline
      />
      <View>
        <FormSwitchField control={control} name="canBook" label={t('canBook')} hint={t('canBookHint')} />
        <RequirementLinks missingRequirements={missingRequirements?.booking} onOpen={onOpenRequirement} />
      </View>
      <View>
        <FormSwitchField control={control} name="canTakeOrders" label={t('canTakeOrders')} hint={t('canTakeOrdersHint')} />
        <RequirementLinks missingRequirements={missingRequirements?.orders} onOpen={onOpenRequirement} />
      </View>
      <FormListField control={control} name="handoffKeywords" label={t('handoffKeywords')} placeholder={t('handoffKeywordsPlaceholder')} hint={t('handoffKeywordsHint')} />
      <Field label={t('collectFields')} hint={t('collectFieldsHint')}>
        <View>
          {STANDARD_COLLECT_FIELDS.map(field => <FormSwitchField key={field} control={control} name={`standardFields.${field}`} label={t(`fields.${field}`)} />)}
        </View>
      </Field>
      <FormListField control={control} name="customFields" label={t('customFields')} placeholder={t('customFieldsPlaceholder')} />
      <FormListField
        control={control}
        name="categories"
        label={t('categories')}
        placeholder={t('categoriesPlaceholder')}
        hint={t('categoriesHint', { maximum: MAX_CATEGORY_COUNT })}
      />
    </EditorScreen>
  )
}
