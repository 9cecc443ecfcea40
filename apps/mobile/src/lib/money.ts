import { formatMoney, getMoneyLocale } from '@recado/contracts/money'

import { useAccount } from './account-context'
import { useLocale } from './i18n'

/** The language of the app with the separators of the business's country. */
export function useMoneyLocale(): string {
  return getMoneyLocale({ locale: useLocale(), country: useAccount().business.country })
}

/** An amount in another currency than the business's is followed by its code, since many currencies share "$". */
export function useMoneyFormatter(): (amount: string, currency?: string) => string {
  const locale = useMoneyLocale()
  const businessCurrency = useAccount().business.currency
  return (amount, currency) => {
    const text = formatMoney(amount, currency ?? businessCurrency, locale)
    return currency && currency !== businessCurrency && !text.includes(currency) ? `${text} ${currency}` : text
  }
}
