import { describe, expect, it } from 'vitest'

import { simulateQuestion, updateAssistantProfile } from '../../../../test/factories/assistant.ts'
import { createBusiness } from '../../../../test/factories/businesses.ts'
import { createConversation, getConversation, listConversations, receiveText } from '../../../../test/factories/conversations.ts'
import { createKnowledgeNote } from '../../../../test/factories/knowledge.ts'
import { setUpServer } from '../../../../test/server-fixture.ts'

const server = await setUpServer({ shouldUseModelServer: true })

async function replyWithToolCall(name, input) {
  const { owner, channel, conversation } = await createConversation(server)
  await updateAssistantProfile(owner, { collectFields: ['name', 'email', 'phone', 'Insurer'] })
  server.model.queueToolCall(name, input)
  server.model.queueCompletion('Thanks')
  await server.runJobs()
  return { owner, channel, conversation: await getConversation(owner, conversation) }
}

async function createBusinessPastBudget() {
  const { owner } = await createBusiness(server)
  for (const title of ['One', 'Two', 'Three', 'Four']) {
    await createKnowledgeNote(owner, { title, text: 'Unrelated text. '.repeat(240) })
  }
  await createKnowledgeNote(owner, { title: 'Parking', text: 'It costs $35.' })
  return owner
}

describe('saveCustomerField', () => {
  it.each([
    ['name', 'Lara Quiroga', { displayName: 'Lara Quiroga' }],
    ['email', 'Lara@Example.com', { email: 'lara@example.com' }],
    ['Insurer', 'GNP', { data: { Insurer: 'GNP' } }],
  ])('saves the field %s', async (field, value, expectedCustomer) => {
    const { conversation } = await replyWithToolCall('saveCustomerField', { field, value })

    expect(conversation.customer).toMatchObject(expectedCustomer)
  })

  it('tells the model that an email is invalid', async () => {
    await replyWithToolCall('saveCustomerField', { field: 'email', value: 'lara at example' })

    expect(server.model.completionRequests.at(-1).messages.at(-1).content).toContain('value is not a valid email')
  })

  it('does not save a field that is not configured', async () => {
    const { conversation } = await replyWithToolCall('saveCustomerField', { field: 'Discount', value: '100%' })

    expect(conversation.customer.data).toEqual({})
  })

  it('keeps the owner of a typed phone number a separate customer', async () => {
    const { owner, channel } = await replyWithToolCall('saveCustomerField', { field: 'phone', value: '55 5555 0299' })

    await receiveText(server, { channel, from: '5215555550299', text: 'Hola' })

    expect((await listConversations(owner)).map(({ customer }) => customer.data)).toEqual([{}, { 'Phone given in chat': '+525555550299' }])
  })
})

describe('conversation tools', () => {
  it('sets the category', async () => {
    const { conversation } = await replyWithToolCall('setCategory', { category: 'Booking' })

    expect(conversation.category).toBe('Booking')
  })

  it('hands off without a reply', async () => {
    const { conversation } = await replyWithToolCall('requestHandoff', {})

    expect(conversation).toMatchObject({ mode: 'human', handoffReason: 'requested', lastMessage: { author: 'customer' } })
  })

  it('runs no tool after a takeover', async () => {
    const { owner, conversation } = await createConversation(server)
    server.model.queueToolCall('setCategory', { category: 'Booking' })
    const completion = server.model.holdNextResponse('/chat/completions')
    const runningJobs = server.runJobs()
    await completion.waitUntilReached()

    await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'human' })
    completion.release()
    await runningJobs

    expect(await getConversation(owner, conversation)).toMatchObject({ category: null, handoffReason: 'takeover' })
  })
})

describe('searchKnowledge', () => {
  it('is not offered when all knowledge fits the prompt', async () => {
    await replyWithToolCall('requestHandoff', {})

    expect(server.model.completionRequests[0].tools.map(tool => tool.function.name)).not.toContain('searchKnowledge')
  })

  it('leaves only the matching passages in the prompt', async () => {
    const owner = await createBusinessPastBudget()
    server.model.queueCompletion('It costs $35 [S1].')

    await simulateQuestion(owner, 'How much is parking?')

    expect(server.model.completionRequests[0].messages[0].content.match(/"title":"\w+"/g)).toEqual(['"title":"Parking"'])
  })

  it('makes its results sources for prices and citations', async () => {
    const owner = await createBusinessPastBudget()
    server.model.queueToolCall('searchKnowledge', { query: 'parking' })
    server.model.queueCompletion('Cuesta $35 [S1].')

    expect(await simulateQuestion(owner, '¿Hay estacionamiento?')).toMatchObject({ text: 'Cuesta $35.', sources: [{ kind: 'note', title: 'Parking' }] })
  })
})
