import { formatMoney, getMoneyLocale } from '@recado/contracts/money'
import type { BusinessRow } from '@recado/db/schema'

export function formatPrice(business: BusinessRow, amount: string, currency = business.currency): string {
  return formatMoney(amount, currency, getMoneyLocale(business))
}
