import type { Customer } from '@recado/contracts/customers'
import { formatMoney, getMoneyLocale } from '@recado/contracts/money'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'
import { useAccount } from '@/lib/account-context'
import { copyText } from '@/lib/clipboard'

function DetailRow({ label, value }: { label: string, value: string | null }): ReactNode {
  const { t } = useTranslation('customers')
  return <ListRow title={label} value={value || t('notSet')} accessory={false} onPress={value ? () => copyText(value) : undefined} />
}

/** A customer's contact data, collected details and tags as list rows. A tap copies a value. */
export function CustomerDetails({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('customers')
  const { business } = useAccount()
  return (
    <>
      <DetailRow label={t('phone')} value={customer.phone} />
      <DetailRow label={t('email')} value={customer.email} />
      {Object.entries(customer.data).map(([label, value]) => <DetailRow key={label} label={label} value={value} />)}
      <DetailRow label={t('tags')} value={customer.tags.join(', ')} />
      <DetailRow label={t('totalPaid')} value={formatMoney(customer.totalPaid, business.currency, getMoneyLocale(business))} />
    </>
  )
}
