import { describe, expect, it } from 'vitest'

import { updateBusinessRow } from '../../../test/factories/businesses.ts'
import { createConversation, getConversation, listConversations, receiveText, sendText } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

async function createConversationWithUsage(aiRepliesUsed, plan = 'free') {
  const setup = await createConversation(server, { plan })
  await updateBusinessRow(server, setup.business.id, { aiRepliesUsed })
  return setup
}

async function resetQuotasAt(time) {
  server.clock.setTime(time)
  await server.runRecurringJob('reset-quotas')
}

async function getBusiness(owner) {
  return (await owner.get('/api/me')).body.business
}

describe('reply quota', () => {
  it.each([['free', 300], ['pro', 5000]])('gives the last reply of the %s plan to one of four concurrent conversations', async (plan, limit) => {
    const { owner, channel } = await createConversationWithUsage(limit - 1, plan)
    for (const from of ['5215555550201', '5215555550202', '5215555550203']) {
      await receiveText(server, { channel, from, text: 'Hola' })
    }

    await server.runJobs()

    expect((await listConversations(owner)).map(conversation => conversation.mode).sort()).toEqual(['ai', 'human', 'human', 'human'])
    expect(server.meta.listSentMessages(channel)).toHaveLength(1)
    expect((await getBusiness(owner)).aiRepliesUsed).toBe(limit)
  })

  it.each([
    [238, []],
    [239, ['You’ve used 80% of your AI replies']],
    [240, []],
    [299, ['Your assistant is paused']],
  ])('the reply after %i emails %j to the owner', async (aiRepliesUsed, expectedSubjects) => {
    const { owner } = await createConversationWithUsage(aiRepliesUsed)

    await server.runJobs()

    expect(server.smtp.listEmails(owner.email).map(email => email.subject)).toEqual(expectedSubjects)
  })
})

describe('monthly reset', () => {
  it.each([
    ['2026-02-10T05:30:00Z', 120],
    ['2026-02-10T06:00:00Z', 0],
  ])('follows the time zone of the business: at %s the count is %i', async (time, expectedCount) => {
    server.clock.setTime('2026-01-10T18:00:00Z')
    const { owner } = await createConversationWithUsage(120)

    await resetQuotasAt(time)

    expect((await getBusiness(owner)).aiRepliesUsed).toBe(expectedCount)
  })

  it('returns to the 31st after February', async () => {
    server.clock.setTime('2026-01-31T18:00:00Z')
    const { owner } = await createConversationWithUsage(120)

    await resetQuotasAt('2026-02-28T18:00:00Z')

    expect(await getBusiness(owner)).toMatchObject({ periodStart: '2026-02-28', nextPeriodStart: '2026-03-31' })
  })

  it('catches up several months at once', async () => {
    server.clock.setTime('2026-01-31T18:00:00Z')
    const { owner } = await createConversationWithUsage(120)

    await resetQuotasAt('2026-06-15T18:00:00Z')

    expect((await getBusiness(owner)).periodStart).toBe('2026-05-31')
  })

  it('returns a conversation that the quota handed off to AI', async () => {
    server.clock.setTime('2026-01-10T18:00:00Z')
    const { owner, conversation } = await createConversationWithUsage(300)
    await server.runJobs()

    await resetQuotasAt('2026-02-10T18:00:00Z')

    expect(await getConversation(owner, conversation)).toMatchObject({ mode: 'ai', lastMessage: { author: 'customer' } })
  })

  it('leaves a conversation with the member who answered it', async () => {
    server.clock.setTime('2026-01-10T18:00:00Z')
    const { owner, conversation } = await createConversationWithUsage(300)
    await server.runJobs()
    await sendText(owner, conversation, 'Yo te ayudo')

    await resetQuotasAt('2026-02-10T18:00:00Z')

    expect((await getConversation(owner, conversation)).mode).toBe('human')
  })
})
