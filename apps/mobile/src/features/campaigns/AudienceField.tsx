import type { CustomerTag } from '@recado/contracts/customer-tags'
import { OPT_OUT_TAG } from '@recado/contracts/customer-tags'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'

import type { CampaignControl } from './campaign-form'

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } })

export interface AudienceOptions {
  tags: CustomerTag[]
  categories: string[]
}

function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value]
}

export function AudienceField({ control, options }: { control: CampaignControl, options: AudienceOptions }): ReactNode {
  const { t } = useTranslation('campaigns')
  const { field: { value: { tags = [], categories = [] }, onChange } } = useController({ control, name: 'audience' })
  return (
    <>
      <Field label={t('recipients')}>
        <View style={styles.chips}>
          <Chip label={t('allCustomers')} isSelected={tags.length + categories.length === 0} onPress={() => onChange({ tags: [], categories: [] })} />
          {options.tags.filter(({ tag }) => tag !== OPT_OUT_TAG).map(({ tag, customerCount }) => (
            <Chip
              key={tag}
              label={t('countLabel', { label: tag, count: customerCount })}
              isSelected={tags.includes(tag)}
              onPress={() => onChange({ tags: toggleValue(tags, tag), categories })}
            />
          ))}
        </View>
      </Field>
      {options.categories.length > 0 && (
        <Field label={t('byCategory')} hint={t('audienceHint')}>
          <View style={styles.chips}>
            {options.categories.map(category => (
              <Chip key={category} label={category} isSelected={categories.includes(category)} onPress={() => onChange({ tags, categories: toggleValue(categories, category) })} />
            ))}
          </View>
        </Field>
      )}
    </>
  )
}
