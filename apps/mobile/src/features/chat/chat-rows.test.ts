import { buildChatRows } from './chat-rows'

const TIME_ZONE = 'America/Mexico_City'

describe('buildChatRows', () => {
  it('separates days at midnight in the business\'s time zone', () => {
    const messages = [
      { id: 'after', clientMessageId: null, createdAt: '2027-01-14T06:01:00Z' },
      { id: 'before', clientMessageId: null, createdAt: '2027-01-14T05:59:00Z' },
    ]

    expect(buildChatRows(messages, [], TIME_ZONE).map(row => row.key)).toEqual(['2027-01-13', 'before', '2027-01-14', 'after'])
  })

  it('shows one bubble for an outbox entry whose message has arrived', () => {
    const entry = { clientMessageId: 'c1', createdAt: '2027-01-14T16:00:00Z' }

    expect(buildChatRows([{ ...entry, id: 'm1' }], [entry], TIME_ZONE).map(row => row.type)).toEqual(['day', 'message'])
  })
})
