import type { Template } from '@recado/contracts/templates'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PickerField } from '@/components/ui/PickerField'
import { Sheet } from '@/components/ui/Sheet'
import { SendableTemplateList } from '@/features/templates/SendableTemplateList'
import { formatTemplateName } from '@/features/templates/template-formatters'

import type { CampaignControl } from './campaign-form'

interface TemplateFieldProps {
  control: CampaignControl
  template: Template | undefined
  onSelect: (template: Template) => void
}

export function TemplateField({ control, template, onSelect }: TemplateFieldProps): ReactNode {
  const { t } = useTranslation('templates')
  const { field, fieldState } = useController({ control, name: 'templateId' })
  const [isOpen, setIsOpen] = useState(false)

  function selectTemplate(selectedTemplate: Template): void {
    setIsOpen(false)
    if (selectedTemplate.id !== field.value) {
      field.onChange(selectedTemplate.id)
      onSelect(selectedTemplate)
    }
  }

  return (
    <>
      <PickerField label={t('template')} valueLabel={template && formatTemplateName(template.name)} error={fieldState.error?.message} onPress={() => setIsOpen(true)} />
      <Sheet title={t('title')} isOpen={isOpen} isFullHeight onClose={() => setIsOpen(false)}>
        <SendableTemplateList excludeAutomatic onSelect={selectTemplate} onLeave={() => setIsOpen(false)} />
      </Sheet>
    </>
  )
}
