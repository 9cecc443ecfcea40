import { DEMO_ACCOUNTS, TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'
import { postWebhook } from '../../apps/server/test/fakes/meta/webhook-delivery.ts'
import { buildMessageWebhook } from '../../apps/server/test/fakes/meta/whatsapp-webhooks.ts'

const VARIED_MESSAGES = [
  { type: 'text', text: { body: 'Is this you? example.com/vital' }, context: { forwarded: true } },
  { type: 'location', location: { latitude: 19.42, longitude: -99.16, name: 'Parque México', address: 'Av. México, Hipódromo' } },
  { type: 'contacts', contacts: [{ name: { formatted_name: 'Elena Cruz' }, phones: [{ phone: '+52 55 5555 0170' }] }] },
  { type: 'order', order: { product_items: [{ product_retailer_id: 'omega-3', quantity: 2, item_price: 320, currency: 'MXN' }] } },
  { type: 'text', text: { body: 'I can be there at five' }, context: { id: 'wamid.scene1' } },
  { type: 'reaction', reaction: { message_id: 'wamid.scene4', emoji: '👍' } },
  { type: 'revoke', revoke: { original_message_id: 'wamid.deleted' } },
  { type: 'document', document: { id: 'expired' } },
]

async function openVariedChat({ server, pressButton }) {
  for (const [index, fields] of VARIED_MESSAGES.entries()) {
    await postWebhook(server, buildMessageWebhook({ channel: DEMO_ACCOUNTS.whatsapp, from: '5215555550160', name: 'Nora Ibáñez', id: `wamid.scene${index}` }, fields))
  }
  await pressButton(/Nora Ibáñez/)
}

export const SCENES = [
  { name: 'inbox' },
  { name: 'inbox-empty', email: TEST_LOGINS.emptyOwner },
  { name: 'inbox-filter', prepareScene: ({ t, pressButton }) => pressButton(t('inbox:filters.channel')) },
  { name: 'chat', prepareScene: ({ pressButton }) => pressButton(/Lucía Ferrer/) },
  { name: 'chat-photo', prepareScene: ({ pressButton }) => pressButton(/Davi Moura/) },
  { name: 'chat-window-closed', prepareScene: ({ pressButton }) => pressButton(/Teo Vidal/) },
  { name: 'chat-message-types', prepareScene: openVariedChat },
  {
    name: 'chat-customer',
    async prepareScene({ page, pressButton }) {
      await pressButton(/Lucía Ferrer/)
      await page.getByRole('heading', { name: 'Lucía Ferrer' }).click()
    },
  },
  {
    name: 'chat-attach',
    async prepareScene({ t, pressButton }) {
      await pressButton(/Lucía Ferrer/)
      await pressButton(t('chat:attach.title'))
    },
  },
]
