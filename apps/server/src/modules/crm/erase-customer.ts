import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { anonymizeEvents } from '../agenda/customer-events.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { deleteCustomerRecipients } from '../campaigns/customer-recipients.ts'
import { eraseCustomerConversations } from '../conversations/delete-conversations.ts'
import { anonymizeCustomer } from '../customers/anonymize-customer.ts'
import { lockCustomerExclusively } from '../customers/customers.ts'
import { discardNotifications } from '../notifications/discard-notifications.ts'
import { cancelUnpaidOrders } from '../orders/customer-orders.ts'
import { anonymizePaymentLinks, cancelOpenLinks } from '../payments/customer-links.ts'
import { invalidateCustomerResources } from './customer-resources.ts'

/** Deletes all that identifies the person. Amounts, dates and order lines remain, so revenue and booking counts do not change. */
export async function eraseCustomer(context: ServerContext, businessId: string, customerId: string): Promise<void> {
  const { locale } = await getBusiness(context, businessId)
  const replacementText = translateText(locale, 'crm:erasedText')

  await runInTransaction(context, async (transactionContext) => {
    await lockCustomerExclusively(transactionContext, businessId, customerId)
    await cancelUnpaidOrders(transactionContext, businessId, customerId)
    await cancelOpenLinks(transactionContext, businessId, customerId)
    const linkIds = await anonymizePaymentLinks(transactionContext, businessId, customerId, replacementText)
    const eventIds = await anonymizeEvents(transactionContext, businessId, customerId, replacementText)
    await deleteCustomerRecipients(transactionContext, businessId, customerId)
    const conversationIds = await eraseCustomerConversations(transactionContext, businessId, customerId)
    await discardNotifications(transactionContext, businessId, [...linkIds, ...eventIds, ...conversationIds])
    await anonymizeCustomer(transactionContext, businessId, customerId, translateText(locale, 'crm:erasedCustomer'))
    invalidateCustomerResources(transactionContext, businessId)
  })
}
