import type { Customer } from '@recado/contracts/customers'
import i18next from 'i18next'

import { formatPhone } from './phone'

/** `displayName` is empty when the channel gave no profile name. */
export function getCustomerName(customer: Pick<Customer, 'displayName' | 'phone'>): string {
  return customer.displayName || formatPhone(customer.phone) || i18next.t('common:unnamedCustomer')
}
