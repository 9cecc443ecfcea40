import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FormTextField } from '@/components/form/FormTextField'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { SPACING } from '@/theme/tokens'

import type { CustomerFieldsProps } from './ContactFields'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  removal: { marginTop: SPACING.xl },
})

export function CustomerDataFields({ control }: CustomerFieldsProps): ReactNode {
  const { t } = useTranslation('customers')
  const { fields, append, remove } = useFieldArray({ control, name: 'data' })
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.field}><FormTextField control={control} name={`data.${index}.label`} label={t('detailLabel')} /></View>
          <View style={styles.field}><FormTextField control={control} name={`data.${index}.value`} label={t('detailValue')} /></View>
          <View style={styles.removal}><IconButton icon={X} label={t('removeDetail')} onPress={() => remove(index)} /></View>
        </View>
      ))}
      <Button label={t('addDetail')} icon={Plus} variant="secondary" onPress={() => append({ label: '', value: '' })} />
    </>
  )
}
