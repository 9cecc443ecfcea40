import type { TemplateButton } from '@recado/contracts/template-content'
import { BUTTON_TYPES } from '@recado/contracts/template-content'
import { MAX_BUTTON_COUNT, MAX_BUTTON_COUNTS } from '@recado/contracts/template-rules'
import { MAX_BUTTON_TEXT_LENGTH } from '@recado/contracts/templates'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormTextField } from '@/components/form/FormTextField'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import type { TemplateControl } from './template-form'

const useStyles = createThemedStyles(colors => ({
  button: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACING.md, borderRadius: RADIUS.lg, borderWidth: 1, borderColor: colors.separator },
  fields: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.md },
}))

export function TemplateButtonsField({ control }: { control: TemplateControl }): ReactNode {
  const { t } = useTranslation(['templates', 'common'])
  const styles = useStyles()
  const { fields: buttons, insert, remove } = useFieldArray({ control, name: 'buttons' })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const availableTypes = BUTTON_TYPES.filter(type => buttons.filter(button => button.type === type).length < MAX_BUTTON_COUNTS[type])

  // Meta requires contiguous quick replies, so a new button follows the last one of its type.
  function addButton(type: TemplateButton['type']): void {
    const lastIndex = buttons.map(button => button.type).lastIndexOf(type)
    insert(lastIndex === -1 ? buttons.length : lastIndex + 1, { type, text: '', value: '' })
  }

  function renderButton({ id, type }: typeof buttons[number], index: number): ReactNode {
    const label = t('buttonLabel', { position: index + 1, type: t(`buttonTypes.${type}`) })
    const keyboardType = type === 'url' ? 'url' : 'phone-pad'
    return (
      <View key={id} style={styles.button}>
        <View style={styles.fields}>
          <FormTextField control={control} name={`buttons.${index}.text`} label={label} maxLength={MAX_BUTTON_TEXT_LENGTH} />
          {type !== 'quick_reply' && (
            <FormTextField control={control} name={`buttons.${index}.value`} label={t(`buttonValues.${type}`)} keyboardType={keyboardType} autoCapitalize="none" autoCorrect={false} />
          )}
        </View>
        <IconButton icon={X} label={t('common:removeEntry', { name: label })} onPress={() => remove(index)} />
      </View>
    )
  }

  return (
    <>
      {buttons.map(renderButton)}
      {buttons.length < MAX_BUTTON_COUNT && <Button label={t('addButton')} icon={Plus} variant="secondary" onPress={() => setIsSheetOpen(true)} />}
      <OptionSheet
        title={t('addButton')}
        options={availableTypes.map(type => ({ value: type, label: t(`buttonTypes.${type}`) }))}
        isOpen={isSheetOpen}
        onSelect={addButton}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
