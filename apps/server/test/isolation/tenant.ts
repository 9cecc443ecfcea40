import { recordUnansweredQuestion } from '../../src/modules/knowledge/unanswered-questions.ts'
import { requireSuccess } from '../api-client.ts'
import { bookEvent } from '../factories/agenda.ts'
import type { TestUser } from '../factories/businesses.ts'
import { createAgent } from '../factories/businesses.ts'
import { createCampaign } from '../factories/campaigns.ts'
import { createItem, createOrder, uploadItemImage } from '../factories/catalog.ts'
import { createConversation, sendText } from '../factories/conversations.ts'
import { createCustomer } from '../factories/customers.ts'
import { createKnowledgeNote } from '../factories/knowledge.ts'
import { buildImageBytes, buildUploadForm, uploadMedia } from '../factories/media.ts'
import { connectPaymentProviders, createLink } from '../factories/payments.ts'
import { createInvitation } from '../factories/team.ts'
import { createApprovedTemplate } from '../factories/templates.ts'
import type { TestServer } from '../test-server.ts'

export const LOGIN_ACCOUNT_ID = '610020030040050'

export interface Tenant {
  owner: TestUser
  agent: TestUser
  ids: Record<string, string>
}

/** A business with one row of every kind that a request can name. */
export async function createTenant(server: TestServer): Promise<Tenant> {
  const { owner, business, channel, conversation } = await createConversation(server, { plan: 'pro' })
  await connectPaymentProviders(server, owner)
  const agent = await createAgent(server, business)
  const { customer } = conversation
  const item = await createItem(owner)
  const media = await uploadMedia(owner, await buildImageBytes())
  const message = await sendText(owner, conversation, 'Hello')
  const loginCode = server.meta.createLoginCode([server.meta.addAccount({ kind: 'messenger', externalAccountId: LOGIN_ACCOUNT_ID })])
  await recordUnansweredQuestion(server.context, business.id, { messageId: message.id, text: 'Do you deliver?' })

  const rows = {
    channel,
    conversation,
    customer,
    item,
    media,
    message,
    agent: (await requireSuccess(agent.get('/api/me'))).member,
    duplicate: await createCustomer(owner, { phone: '+525555550101', tags: ['vip'] }),
    event: await bookEvent(owner),
    invitation: await createInvitation(server, owner),
    itemImage: { id: await uploadItemImage(owner) },
    knowledgeFile: await requireSuccess(owner.post('/api/knowledge-files', buildUploadForm('We open at nine.', 'hours.txt'))),
    link: await createLink(owner, customer),
    login: await requireSuccess(owner.post('/api/channel-logins', { kind: 'messenger', code: loginCode })),
    note: await createKnowledgeNote(owner, { title: 'Hours', text: 'We open at nine.' }),
    order: await createOrder(owner, customer, item),
    question: (await requireSuccess(owner.get('/api/unanswered-questions'))).items[0],
    template: await createApprovedTemplate(server, { owner, channel }, { headerType: 'image', mediaKey: media.id }),
  }
  const campaign = await createCampaign(owner, rows.template, { mediaKey: media.id })
  const draft = await createCampaign(owner, rows.template, { mediaKey: media.id, isDraft: true })
  return { owner, agent, ids: Object.fromEntries(Object.entries({ ...rows, campaign, draft }).map(([name, row]) => [name, row.id])) }
}
