import { formatCalendarDate } from '@recado/contracts/calendar'

import { createCsvResponse } from '../../http/csv-response.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { listCustomers } from './customers.ts'

const COLUMN_NAMES = ['name', 'phone', 'email', 'tags', 'totalPaid', 'lastContact', 'details']

export async function exportCustomers(context: ServerContext, businessId: string): Promise<Response> {
  const { locale, timezone } = await getBusiness(context, businessId)
  return createCsvResponse({
    fileName: 'customers.csv',
    header: COLUMN_NAMES.map(name => translateText(locale, `customers:columns.${name}`)),
    loadPage: query => listCustomers(context, businessId, query),
    buildRow: customer => [
      customer.displayName,
      customer.phone,
      customer.email,
      customer.tags.join(', '),
      customer.totalPaid,
      customer.lastContactAt && formatCalendarDate(customer.lastContactAt, timezone),
      Object.entries(customer.data).map(([label, value]) => `${label}: ${value}`).join('; '),
    ],
  })
}
