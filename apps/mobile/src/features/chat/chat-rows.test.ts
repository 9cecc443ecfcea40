import { buildChatRows } from './chat-rows'

const TIME_ZONE = 'America/Mexico_City'
const CONFIRMATION = { id: 'confirmation', author: 'system', status: 'read', details: {}, createdAt: '2027-01-14T16:00:00Z' }
const RECEIPT = { ...CONFIRMATION, id: 'receipt', details: { receipt: { provider: 'paypal', isBookingConfirmed: true } } }

describe('buildChatRows', () => {
  it('separates days at midnight in the business\'s time zone', () => {
    const messages = [
      { id: 'after', details: {}, clientMessageId: null, createdAt: '2027-01-14T06:01:00Z' },
      { id: 'before', details: {}, clientMessageId: null, createdAt: '2027-01-14T05:59:00Z' },
    ]

    expect(buildChatRows(messages, [], TIME_ZONE).map(row => row.key)).toEqual(['2027-01-13', 'before', '2027-01-14', 'after'])
  })

  it('groups a receipt with the confirmation of its booking', () => {
    expect(buildChatRows([RECEIPT, CONFIRMATION], [], TIME_ZONE)).toMatchObject([{ type: 'day' }, { type: 'receipt', messages: [CONFIRMATION, RECEIPT] }])
  })

  it('keeps the bubble of a confirmation that failed', () => {
    expect(buildChatRows([RECEIPT, { ...CONFIRMATION, status: 'failed' }], [], TIME_ZONE).map(row => row.type)).toEqual(['day', 'message', 'receipt'])
  })

  it('shows one bubble for an outbox entry whose message has arrived', () => {
    const entry = { clientMessageId: 'c1', createdAt: '2027-01-14T16:00:00Z' }

    expect(buildChatRows([{ ...entry, id: 'm1', details: {} }], [entry], TIME_ZONE).map(row => row.type)).toEqual(['day', 'message'])
  })
})
