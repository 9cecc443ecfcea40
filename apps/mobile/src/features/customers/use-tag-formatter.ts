import { OPT_OUT_TAG } from '@recado/contracts/customer-tags'
import { useTranslation } from 'react-i18next'

/** Translates the one tag that Recado sets. The others are the business's own words. */
export function useTagFormatter(): (tag: string) => string {
  const { t } = useTranslation('customers')
  return tag => tag === OPT_OUT_TAG ? t('optedOut') : tag
}
