import type { Customer } from '@recado/contracts/customers'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'
import { copyText } from '@/lib/clipboard'
import { useMoneyFormatter } from '@/lib/money'
import { formatPhone } from '@/lib/phone'

import { useTagFormatter } from './use-tag-formatter'

function DetailRow({ label, value }: { label: string, value?: string | null }): ReactNode {
  const { t } = useTranslation('customers')
  return <ListRow title={label} value={value || t('notSet')} accessory={false} onPress={value ? () => copyText(value) : undefined} />
}

/** A customer's contact data, collected details and tags as list rows. A tap copies a value. */
export function CustomerDetails({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('customers')
  const formatTag = useTagFormatter()
  const formatAmount = useMoneyFormatter()
  return (
    <>
      <DetailRow label={t('phone')} value={formatPhone(customer.phone)} />
      <DetailRow label={t('email')} value={customer.email} />
      {Object.entries(customer.data).map(([label, value]) => <DetailRow key={label} label={label} value={value} />)}
      <DetailRow label={t('tags')} value={customer.tags.map(formatTag).join(', ')} />
      <DetailRow label={t('totalPaid')} value={formatAmount(customer.totalPaid)} />
    </>
  )
}
