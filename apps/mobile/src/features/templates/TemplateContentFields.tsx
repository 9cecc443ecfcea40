import type { TemplateContent } from '@recado/contracts/template-content'
import { HEADER_TYPES, isMediaHeader, listTemplateVariables, MAX_TEMPLATE_BODY_LENGTH, MAX_TEMPLATE_LINE_LENGTH, renderTemplate } from '@recado/contracts/template-content'
import type { TemplateFields, TemplateInput } from '@recado/contracts/templates'
import Braces from 'lucide-react-native/icons/braces'
import type { ReactNode } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FormSelectField } from '@/components/form/FormSelectField'
import { FormTextField } from '@/components/form/FormTextField'
import { Chip } from '@/components/ui/Chip'

import { FormHeaderFileField } from './FormHeaderFileField'
import type { TemplateControl } from './template-form'
import { appendVariable } from './template-form'
import { TemplateButtonsField } from './TemplateButtonsField'
import { TemplatePreview } from './TemplatePreview'
import { useTemplateLabels } from './use-template-labels'

const styles = StyleSheet.create({ bodyActions: { flexDirection: 'row' } })

function useWatchedContent(control: TemplateControl): TemplateContent {
  const [headerType = 'none', headerText = '', body, footer = '', buttons = []] = useWatch({ control, name: ['headerType', 'headerText', 'body', 'footer', 'buttons'] })
  return { headerType, headerText, body, footer, buttons: buttons.map(button => ({ value: '', ...button })) }
}

/** The parts of a template that the customer sees, with their live preview. */
export function TemplateContentFields({ form }: { form: UseFormReturn<TemplateFields, unknown, TemplateInput> }): ReactNode {
  const { t } = useTranslation('templates')
  const { getVariableLabel } = useTemplateLabels()
  const { control } = form
  const content = useWatchedContent(control)
  const [examples = {}, mediaKey] = useWatch({ control, name: ['examples', 'mediaKey'] })
  const { headerType, body } = content
  return (
    <>
      <FormSelectField
        control={control}
        name="headerType"
        label={t('header')}
        options={HEADER_TYPES.map(value => ({ value, label: t(`headerTypes.${value}`) }))}
        onSelect={value => value !== headerType && form.setValue('mediaKey', null)}
      />
      {headerType === 'text' && <FormTextField control={control} name="headerText" label={t('headerText')} maxLength={MAX_TEMPLATE_LINE_LENGTH} />}
      {isMediaHeader(headerType) && <FormHeaderFileField control={control} name="mediaKey" headerType={headerType} />}
      <View>
        <FormTextField control={control} name="body" label={t('body')} hint={t('bodyHint')} maxLength={MAX_TEMPLATE_BODY_LENGTH} multiline />
        <View style={styles.bodyActions}>
          <Chip label={t('addVariable')} icon={Braces} onPress={() => form.setValue('body', appendVariable(body), { shouldDirty: true })} />
        </View>
      </View>
      {body !== '' && <TemplatePreview content={renderTemplate(content, examples)} mediaKey={mediaKey} />}
      {listTemplateVariables(content).map(variable => (
        <FormTextField key={variable.key} control={control} name={`examples.${variable.key}`} label={t('example', { variable: getVariableLabel(variable) })} />
      ))}
      <FormTextField control={control} name="footer" label={t('footer')} hint={t('footerHint')} maxLength={MAX_TEMPLATE_LINE_LENGTH} />
      <TemplateButtonsField control={control} />
    </>
  )
}
