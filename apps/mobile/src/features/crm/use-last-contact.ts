import type { Customer } from '@recado/contracts/customers'
import { useTranslation } from 'react-i18next'

import { useDateFormatter } from '@/lib/dates'
import { useNow } from '@/lib/use-now'

export function useLastContact({ lastContactAt }: Customer): string {
  const { t } = useTranslation('crm')
  const now = useNow()
  const { formatRecency } = useDateFormatter()
  return lastContactAt ? t('lastContact', { time: formatRecency(lastContactAt, now) }) : t('noContact')
}
