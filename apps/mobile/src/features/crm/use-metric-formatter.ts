import type { Metrics } from '@recado/contracts/crm'

import { useAccount } from '@/lib/account-context'
import { useMoneyLocale } from '@/lib/money'

import type { MetricName } from './metrics'

/** Revenue is rounded to whole units, so that it fits a tile. */
export function useMetricFormatter(): (metrics: Metrics, name: MetricName) => string {
  const locale = useMoneyLocale()
  const { currency } = useAccount().business
  const revenueOptions = { style: 'currency', currency, currencyDisplay: 'narrowSymbol', minimumFractionDigits: 0, maximumFractionDigits: 0 } as const
  return (metrics, name) => new Intl.NumberFormat(locale, name === 'revenue' ? revenueOptions : {}).format(Number(metrics[name]))
}
