import type { Item, ItemFields, ItemUpdate } from '@recado/contracts/catalog'
import { ITEM_KINDS } from '@recado/contracts/catalog'
import { MAX_EVENT_LOCATION_LENGTH } from '@recado/contracts/events'
import type { ReactNode } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormAmountField } from '@/components/form/FormAmountField'
import { FormNumberField } from '@/components/form/FormNumberField'
import { FormSelectField } from '@/components/form/FormSelectField'
import { FormSwitchField } from '@/components/form/FormSwitchField'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { listCurrencyOptions } from '@/features/business/region-options'
import { VideoLinkField } from '@/features/events/VideoLinkField'
import { useAccount } from '@/lib/account-context'
import { useLocale } from '@/lib/i18n'

import { itemFormSchema } from './item-form'
import { ItemImagesField } from './ItemImagesField'

const NEW_ITEM: Omit<ItemFields, 'currency'> = {
  name: '',
  description: '',
  price: '',
  imageKeys: [],
  kind: 'product',
  stock: null,
  active: true,
  durationMin: null,
  isOnline: false,
  isPrepaid: false,
}

interface ItemEditorViewProps {
  item: Item | undefined
  isUploading: boolean
  onSubmit: (update: ItemUpdate) => Promise<void>
}

export function ItemEditorView({ item, isUploading, onSubmit }: ItemEditorViewProps): ReactNode {
  const { t } = useTranslation(['catalog', 'agenda'])
  const locale = useLocale()
  const businessCurrency = useAccount().business.currency
  const form = useSchemaForm(itemFormSchema, { ...NEW_ITEM, currency: businessCurrency, ...item, location: item?.location ?? '', videoLink: item?.videoLink ?? '' })
  const { control } = form
  const [kind, currency, isOnline] = useWatch({ control, name: ['kind', 'currency', 'isOnline'] })
  const { dirtyFields, errors } = useFormState({ control })

  // Orders can take stock while the editor is open, so an untouched count is not written back.
  function submitFields({ stock, ...fields }: ItemFields): Promise<void> {
    return onSubmit(dirtyFields.stock ? { ...fields, stock } : fields)
  }

  return (
    <EditorScreen title={t(item ? 'editItem' : 'newItem')} form={form} isSubmitDisabled={isUploading} onSubmit={submitFields}>
      <ItemImagesField control={control} />
      <FormTextField control={control} name="name" label={t('name')} />
      <FormSelectField control={control} name="kind" label={t('kind')} options={ITEM_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))} />
      <FormAmountField control={control} name="price" label={t('price')} currency={currency} />
      <FormSelectField
        control={control}
        name="currency"
        label={t('currency')}
        hint={currency === businessCurrency ? undefined : t('currencyHint', { currency: businessCurrency })}
        options={listCurrencyOptions(locale)}
      />
      <FormTextField control={control} name="description" label={t('description')} multiline />
      {kind === 'service' && (
        <>
          <FormNumberField control={control} name="durationMin" label={t('duration')} hint={t('durationHint')} />
          <FormSwitchField control={control} name="isOnline" label={t('online')} hint={t('onlineHint')} />
          {(isOnline || errors.videoLink) && <VideoLinkField control={control} name="videoLink" />}
          {!isOnline && <FormTextField control={control} name="location" label={t('agenda:fields.location')} maxLength={MAX_EVENT_LOCATION_LENGTH} />}
          <FormSwitchField control={control} name="isPrepaid" label={t('prepaid')} hint={t('prepaidHint')} />
        </>
      )}
      <FormNumberField control={control} name="stock" label={t('stock')} hint={t('stockHint')} />
      <FormSwitchField control={control} name="active" label={t('active')} hint={t('activeHint')} />
    </EditorScreen>
  )
}
