import { tz } from '@date-fns/tz'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import { format } from 'date-fns/format'

import { createCsvResponse } from '../../http/csv-response.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { listTransactions } from '../payments/payment-transactions.ts'

const COLUMN_NAMES = ['date', 'kind', 'amount', 'currency', 'customer', 'description', 'provider', 'reference']

export async function exportTransactions(context: ServerContext, businessId: string): Promise<Response> {
  const { locale, timezone } = await getBusiness(context, businessId)
  return createCsvResponse({
    fileName: 'transactions.csv',
    header: COLUMN_NAMES.map(name => translateText(locale, `billing:columns.${name}`)),
    loadPage: query => listTransactions(context, businessId, query),
    buildRow: transaction => [
      format(transaction.createdAt, 'yyyy-MM-dd HH:mm', { in: tz(timezone) }),
      translateText(locale, `billing:transactionKinds.${transaction.kind}`),
      transaction.amount,
      transaction.currency,
      transaction.customer.displayName || transaction.customer.phone,
      transaction.description,
      PAYMENT_PROVIDERS[transaction.provider].name,
      transaction.externalId,
    ],
  })
}
