import { emailSchema } from '@recado/contracts/common'
import type { Customer } from '@recado/contracts/customers'
import { customerInputSchema } from '@recado/contracts/customers'
import type { BusinessRow } from '@recado/db/schema'
import { z } from 'zod'

import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { parsePhone } from '../../customers/parse-phone.ts'
import { mergeCustomerData, updateCustomer } from '../../customers/save-customer.ts'
import { getTypedPhoneLabel } from '../../customers/typed-phone.ts'
import type { ReplySession, ReplySubject } from '../reply-session.ts'
import { defineTool, performAction } from './define-tool.ts'

/**
 * Anyone can type anyone's number, so it is kept in `data`. As the customer's `phone` it would
 * attach that number's later WhatsApp messages to this customer.
 */
function getDataKey({ locale }: BusinessRow, field: string): string {
  return field === 'phone' ? getTypedPhoneLabel(locale) : field
}

/** The value of each field to collect, or null while it is missing. */
export function getCollectedValues({ business, profile, details }: ReplySubject): Record<string, string | null> {
  const customer = details?.customer
  const standardValues = new Map([['name', customer?.displayName], ['email', customer?.email], ['phone', customer?.phone]])
  return Object.fromEntries(profile.collectFields.map(field => [field, standardValues.get(field) || customer?.data[getDataKey(business, field)] || null]))
}

function parseValue({ country }: BusinessRow, field: string, text: string): string | null | undefined {
  switch (field) {
    case 'name':
      return customerInputSchema.shape.displayName.safeParse(text).data
    case 'email':
      return emailSchema.safeParse(text).data
    case 'phone':
      return parsePhone(text, country)
    default:
      return text
  }
}

async function saveValue(context: ServerContext, business: BusinessRow, customerId: string, field: string, value: string): Promise<Customer> {
  switch (field) {
    case 'name':
      return updateCustomer(context, business.id, customerId, { displayName: value })
    case 'email':
      return updateCustomer(context, business.id, customerId, { email: value })
    default:
      return mergeCustomerData(context, business.id, customerId, { [getDataKey(business, field)]: value })
  }
}

export function createSaveCustomerFieldTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  const { business, profile } = session
  if (profile.collectFields.length === 0) {
    return null
  }
  return defineTool(context, session, {
    name: 'saveCustomerField',
    description: 'Save a detail that the customer has stated about themselves.',
    inputSchema: z.object({ field: z.enum(profile.collectFields), value: z.string().trim().min(1).max(500) }),
    async execute({ field, value: text }) {
      const value = parseValue(business, field, text)
      if (!value) {
        throw new ApiError('invalid_request', `value is not a valid ${field}`)
      }
      await performAction(context, session, { type: 'saveCustomerField', field, value }, (transactionContext, { customer }) =>
        saveValue(transactionContext, business, customer.id, field, value))
      return { isSaved: true }
    },
  })
}
