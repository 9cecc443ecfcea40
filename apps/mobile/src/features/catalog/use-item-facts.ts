import type { Item } from '@recado/contracts/catalog'
import { useTranslation } from 'react-i18next'

/** Returns a function that describes an item in one line, such as "45 min · Online · Prepaid" or "6 in stock". */
export function useItemFacts(): (item: Item) => string {
  const { t } = useTranslation(['catalog', 'common'])
  return (item) => {
    const facts = [
      item.durationMin !== null && t('common:duration.minutes', { value: item.durationMin }),
      item.isOnline && t('online'),
      item.isPrepaid && t('prepaid'),
      item.stock !== null && t('inStock', { stock: item.stock }),
    ]
    return facts.filter(Boolean).join(' · ') || t(`kinds.${item.kind}`)
  }
}
