import { randomUUID } from 'node:crypto'

import type { Business } from '@recado/contracts/businesses'
import { formatCalendarDate } from '@recado/contracts/calendar'
import { PERIOD_DAY_COUNTS } from '@recado/contracts/crm'
import { messagePreviewSchema } from '@recado/contracts/messages'
import { getPhoneKey } from '@recado/contracts/phone-key'
import { conversations, customers, events, messages, paymentLinks, paymentTransactions } from '@recado/db/schema'
import { addHours } from 'date-fns/addHours'
import { addMinutes } from 'date-fns/addMinutes'
import { addMonths } from 'date-fns/addMonths'
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes'
import { subDays } from 'date-fns/subDays'
import { subHours } from 'date-fns/subHours'
import { and, eq, gte, inArray, sql } from 'drizzle-orm'

import { generateToken } from '../../src/infrastructure/tokens.ts'
import { requireSuccess } from '../../test/api-client.ts'
import { updateBusinessRow } from '../../test/factories/businesses.ts'
import type { TestServer } from '../../test/test-server.ts'
import type { SampleContact } from './sample-history.ts'
import { buildSampleContacts, buildSampleCustomers } from './sample-history.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

// The sample conversations stay at the top of the Inbox.
const MIN_CONVERSATION_AGE_HOURS = 30
const UNPAID_LINK_INTERVAL = 8

async function insertConversations(
  server: TestServer,
  { business, whatsApp }: DemoBusiness,
  contacts: SampleContact[],
  phoneByCustomerId: Map<string, string>,
): Promise<void> {
  const conversationRows: (typeof conversations.$inferInsert)[] = []
  const messageRows: (typeof messages.$inferInsert)[] = []
  for (const [customerId, phone] of phoneByCustomerId) {
    const base = { businessId: business.id, conversationId: randomUUID(), type: 'text', status: 'read' } as const
    const history = contacts.filter(contact => contact.customerId === customerId).flatMap(({ createdAt, exchange }) => {
      const sender = exchange.isAnsweredByAgent
        ? { author: 'agent', authorName: 'Bruno Salas', isBillable: true } as const
        : { author: 'assistant', authorName: 'Sol' } as const
      return [
        { ...base, id: randomUUID(), direction: 'in', author: 'customer', authorName: null, text: exchange.question, createdAt } as const,
        { ...base, ...sender, id: randomUUID(), direction: 'out', text: exchange.answer, createdAt: addMinutes(createdAt, 1) } as const,
      ]
    })
    const lastContact = contacts.findLast(contact => contact.customerId === customerId)
    const lastMessage = history.at(-1)
    if (lastContact && lastMessage) {
      messageRows.push(...history)
      conversationRows.push({
        id: base.conversationId,
        businessId: business.id,
        customerId,
        channelId: whatsApp.id,
        recipientId: phone.slice(1),
        status: 'closed',
        category: lastContact.exchange.category,
        lastMessage: messagePreviewSchema.parse({ ...lastMessage, memberId: null }),
        lastMessageAt: lastMessage.createdAt,
        lastInboundAt: lastContact.createdAt,
        createdAt: lastContact.createdAt,
      })
    }
  }
  await server.context.database.insert(conversations).values(conversationRows)
  await server.context.database.insert(messages).values(messageRows)
}

async function insertSales({ context: { database } }: TestServer, { id: businessId, currency }: Business, contacts: SampleContact[]): Promise<void> {
  const linkRows = contacts
    .flatMap(({ exchange: { service }, ...contact }) => service ? [{ ...contact, description: service.title, amount: service.price }] : [])
    .map((sale, index) => ({
      ...sale,
      ...index % UNPAID_LINK_INTERVAL === 0 ? { status: 'expired' as const } : { status: 'paid' as const, paidAt: sale.createdAt, receivedAmount: sale.amount },
      id: randomUUID(),
      businessId,
      currency,
      provider: 'mercadopago' as const,
      token: generateToken(),
      expiresAt: addHours(sale.createdAt, 24),
    }))
  const paidLinks = linkRows.filter(link => link.status === 'paid')

  await database.insert(paymentLinks).values(linkRows)
  await database.insert(paymentTransactions).values(paidLinks.map(({ id, amount, createdAt }, index) => (
    { businessId, paymentLinkId: id, kind: 'payment' as const, amount, externalId: String(91_400_000 + index), createdAt }
  )))
  await database.insert(events).values(paidLinks.map(({ id, customerId, description, createdAt }) => {
    const startAt = roundToNearestMinutes(addHours(createdAt, 1), { nearestTo: 30 })
    return {
      businessId,
      customerId,
      paymentLinkId: id,
      title: description,
      type: 'appointment' as const,
      status: 'done' as const,
      startAt,
      endAt: addMinutes(startAt, 30),
      createdAt,
    }
  })).onConflictDoNothing()
  await database
    .update(customers)
    .set({ totalPaid: sql`(select sum(received_amount) from payment_links where customer_id = customers.id)` })
    .where(inArray(customers.id, paidLinks.map(link => link.customerId)))
}

/** Fills the statistics. Rows are inserted in bulk, since the routes would take minutes. */
export async function seedHistory(server: TestServer, demo: DemoBusiness): Promise<void> {
  const { business, owner } = demo
  const now = new Date()
  const sampleCustomers = buildSampleCustomers()
  const contacts = buildSampleContacts(sampleCustomers.map(({ id }) => id), subHours(now, MIN_CONVERSATION_AGE_HOURS), business.timezone)

  await server.context.database.insert(customers).values(sampleCustomers.map(customer => ({
    ...customer,
    businessId: business.id,
    phoneKey: getPhoneKey(customer.phone),
    lastContactAt: contacts.findLast(contact => contact.customerId === customer.id)?.createdAt,
    createdAt: now,
  })))
  await insertConversations(server, demo, contacts, new Map(sampleCustomers.map(({ id, phone }) => [id, phone])))
  await insertSales(server, business, contacts)

  const periodStartsAt = subDays(now, 18)
  const aiRepliesUsed = await server.context.database.$count(messages, and(eq(messages.author, 'assistant'), gte(messages.createdAt, periodStartsAt)))
  await updateBusinessRow(server, business.id, {
    aiRepliesUsed,
    periodStart: formatCalendarDate(periodStartsAt, business.timezone),
    planExpiresAt: addMonths(periodStartsAt, 12),
  })
  for (const periodDays of PERIOD_DAY_COUNTS) {
    await requireSuccess(owner.post('/api/insights', { periodDays }))
  }
}
