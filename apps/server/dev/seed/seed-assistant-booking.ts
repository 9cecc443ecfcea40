import { requireSuccess } from '../../test/api-client.ts'
import { payLink } from '../../test/factories/payments.ts'
import type { TestServer } from '../../test/test-server.ts'
import type { SampleConversation } from './sample-conversations.ts'
import { markMessagesRead, seedConversation } from './seed-conversations.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

const BOOKING_CONVERSATION: SampleConversation = {
  name: 'Lucía Ferrer',
  senderId: '5215555550104',
  category: 'Booking',
  ageMinutes: 16,
  isRead: true,
  exchanges: [
    { customerText: 'Hi! Is there an online consultation on Thursday afternoon?', media: 'audio', usesTools: true },
    { customerText: '16:00 please', usesTools: true },
  ],
}

/** A consultation that the assistant's own tools book, and the customer pays. It needs the catalog and the agenda. */
export async function seedAssistantBooking(server: TestServer, demo: DemoBusiness): Promise<void> {
  const earlierMessageCount = server.meta.state.sentMessages.length
  await seedConversation(server, demo, BOOKING_CONVERSATION)
  const { items: [customer] } = await requireSuccess(demo.owner.get(`/api/customers?search=${BOOKING_CONVERSATION.name}`))
  const { items: [link] } = await requireSuccess(demo.owner.get(`/api/payment-links?customerId=${customer.id}`))
  server.clock.advanceTime({ minutes: 3 })
  await payLink(server, link)
  await server.runJobs()
  server.clock.resetState()
  await markMessagesRead(server, server.meta.state.sentMessages.slice(earlierMessageCount))
}
