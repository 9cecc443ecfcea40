import { CUSTOMER_FIELDS, DATA_FIELD_PREFIX } from '@recado/contracts/campaign-variables'
import type { TemplateVariable } from '@recado/contracts/template-content'
import { isMediaHeader, listTemplateVariables, renderTemplate } from '@recado/contracts/template-content'
import type { Template } from '@recado/contracts/templates'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormSelectField } from '@/components/form/FormSelectField'
import { FormTextField } from '@/components/form/FormTextField'
import type { Option } from '@/components/ui/OptionSheet'
import { FormHeaderFileField } from '@/features/templates/FormHeaderFileField'
import { TemplatePreview } from '@/features/templates/TemplatePreview'
import { useTemplateLabels } from '@/features/templates/use-template-labels'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { CampaignControl } from './campaign-form'

const useStyles = createThemedStyles(colors => ({
  variable: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.lg, borderWidth: 1, borderColor: colors.separator },
}))

interface MessageFieldsProps {
  control: CampaignControl
  template: Template
  /** The keys of the custom customer fields. */
  dataKeys: string[]
}

/** The header file and the variables of the chosen template, with their live preview. */
export function MessageFields({ control, template, dataKeys }: MessageFieldsProps): ReactNode {
  const { t } = useTranslation('campaigns')
  const styles = useStyles()
  const { getVariableLabel } = useTemplateLabels()
  const [variables = {}, mediaKey] = useWatch({ control, name: ['variables', 'mediaKey'] })
  const fieldOptions: Option<string | null>[] = [
    ...CUSTOMER_FIELDS.map(value => ({ value, label: t(`fields.${value}`) })),
    ...dataKeys.map(key => ({ value: DATA_FIELD_PREFIX + key, label: key })),
  ]
  const previewValues = Object.fromEntries(Object.entries(variables).map(([key, { field, text }]) => {
    const option = fieldOptions.find(({ value }) => value === field)
    return [key, option ? `[${option.label}]` : text]
  }))

  function renderVariable(variable: TemplateVariable): ReactNode {
    const label = getVariableLabel(variable)
    const hasField = Boolean(variables[variable.key]?.field)
    return (
      <View key={variable.key} style={styles.variable}>
        <FormSelectField control={control} name={`variables.${variable.key}.field`} label={label} options={[{ value: null, label: t('fixedText') }, ...fieldOptions]} />
        <FormTextField
          control={control}
          name={`variables.${variable.key}.text`}
          label={t(hasField ? 'fallbackLabel' : 'textLabel', { variable: label })}
          hint={hasField ? t('fallbackHint') : undefined}
        />
      </View>
    )
  }

  return (
    <>
      <TemplatePreview content={renderTemplate(template, previewValues)} mediaKey={mediaKey} />
      {isMediaHeader(template.headerType) && <FormHeaderFileField control={control} name="mediaKey" headerType={template.headerType} />}
      {listTemplateVariables(template).map(renderVariable)}
    </>
  )
}
