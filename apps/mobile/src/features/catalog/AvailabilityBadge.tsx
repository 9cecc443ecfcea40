import type { Item } from '@recado/contracts/catalog'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/ui/Badge'

/** Renders nothing for an item that is available. */
export function AvailabilityBadge({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('catalog')
  if (!item.active) {
    return <Badge label={t('inactive')} />
  }
  return item.stock === 0 && <Badge label={t('soldOut')} tone="danger" />
}
