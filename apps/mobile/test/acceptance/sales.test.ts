import { onlineManager } from '@tanstack/react-query'
import { act, screen } from '@testing-library/react-native'
import * as ImagePicker from 'expo-image-picker'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
}))

const PIXEL_IMAGE_URI = 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='

const server = setUpRealServer()

/** The shop has both providers, one conversation, and five units of "Green tea" at 50 MXN. */
async function createShop(options = {}) {
  const shop = await server.runFactory('createConversation', options)
  await server.runFactory('connectPaymentProviders', shop.owner)
  const { body: item } = await shop.owner.post('/api/items', { name: 'Green tea', price: '50', stock: 5 })
  return { ...shop, item }
}

async function fillLinkInChat(amountText, options) {
  const { owner, conversation } = await createShop(options)
  await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })
  await pressButton('Send payment link')
  await fillField(/^Amount/, amountText)
  await fillField('Description', 'Meal plan')
  return { owner }
}

async function payLatestLink(owner) {
  const { body } = await owner.get('/api/payment-links')
  await server.runFactory('payLink', body.items[0])
}

describe('payment links', () => {
  it('shows a link that was sent from Chat as paid when the customer pays', async () => {
    const { owner } = await fillLinkInChat('1,500.50')
    await pressButton('Create and send')
    await screen.findByText('Unpaid')

    await payLatestLink(owner)

    expect(await screen.findByRole('button', { name: /Meal plan.*\$1,500\.50.*Paid/ })).toBeOnTheScreen()
  })

  it('opens the customer’s chat from a link', async () => {
    const { owner, business, conversation } = await createShop()
    const { body: link } = await owner.post('/api/payment-links', { customerId: conversation.customerId, amount: '50', description: 'Meal plan', provider: 'paypal' })
    await renderApp(server, { user: await server.runFactory('createAgent', business), location: `/payments/${link.id}` })

    await pressButton('Open chat')

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen()
  })

  it('explains under the field that Colombian pesos take no fraction', async () => {
    await fillLinkInChat('45000,50', { currency: 'COP', country: 'CO' })

    await pressButton('Create and send')

    expect(await screen.findByText('This provider takes only whole amounts in your currency.')).toBeOnTheScreen()
  })

  it('shows why the provider refused a link', async () => {
    await fillLinkInChat('50')
    await server.callMethod('mercadopago.overrideNextResponse', '/preferences', 400, { error: 'collector_does_not_comply_with_current_regulation' })

    await pressButton('Create and send')

    expect(await screen.findByText('Mercado Pago refused this. The account is restricted or not yet verified.')).toBeOnTheScreen()
  })

  it('disables the action with a retry message when the provider is unreachable', async () => {
    await fillLinkInChat('50')
    await server.callMethod('mercadopago.dropNextResponse', '/preferences')

    await pressButton('Create and send')
    await screen.findByText('Mercado Pago isn’t responding. You can retry in a few seconds.')

    expect(await screen.findByRole('button', { name: 'Create and send', busy: false })).toBeDisabled()
  })

  it('cancels a link from its detail screen', async () => {
    const { owner, customer } = await server.runFactory('createMerchant')
    await owner.post('/api/payment-links', { customerId: customer.id, amount: '50', description: 'Meal plan' })
    await renderApp(server, { user: owner, location: '/sales?section=payments' })

    await pressButton(/Meal plan/)
    await pressButton('Cancel link')

    expect(await screen.findByText('Link cancelled')).toBeOnTheScreen()
  })

  it('cannot be created offline', async () => {
    const { owner } = await server.runFactory('createMerchant')
    await renderApp(server, { user: owner, location: '/sales?section=payments' })
    await screen.findByText('No payment links yet')

    await act(() => onlineManager.setOnline(false))

    expect(screen.getByRole('button', { name: 'New link' })).toBeDisabled()
  })
})

describe('payment providers', () => {
  it('connects PayPal', async () => {
    const { owner } = await server.runFactory('createBusiness')
    const { clientId, clientSecret } = await server.callMethod('paypal.addAccount', 'shop')
    await renderApp(server, { user: owner, location: '/payment-providers' })

    await pressButton('Connect PayPal')
    await fillField('Client ID', clientId)
    await fillField('Secret key', clientSecret)
    await pressButton('Verify and save')

    expect(await screen.findByText('Connected')).toBeOnTheScreen()
  })
})

describe('orders', () => {
  it('shows an order that was sent from Chat as paid when its link is paid', async () => {
    const { owner, conversation } = await createShop()
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })
    await pressButton('New order')
    await pressButton('Add item')
    await pressButton(/Green tea/)
    await pressButton('Add one Green tea')
    await pressButton(/^Payment/)
    await pressButton('Mercado Pago link')
    await pressButton('Create and send')
    await screen.findByText('Awaiting payment')

    await payLatestLink(owner)

    expect(await screen.findByRole('button', { name: /Order #1.*\$100\.00.*Paid/ })).toBeOnTheScreen()
  })
})

describe('the catalog', () => {
  it('saves a new item with its photo', async () => {
    const { owner } = await server.runFactory('createBusiness')
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: PIXEL_IMAGE_URI }] })
    await renderApp(server, { user: owner, location: '/sales' })

    await pressButton('New item')
    await pressButton('Add photo')
    await screen.findByLabelText('Remove photo 1')
    await fillField('Name', 'Matcha')
    await fillField('Price (MXN)', '340')
    await pressButton('Save')
    await screen.findByText('$340.00')

    expect((await owner.get('/api/items')).body.items).toMatchObject([{ name: 'Matcha', imageKeys: [expect.any(String)] }])
  })

  it('keeps the stock that an order took while the editor was open', async () => {
    const { owner, conversation, item } = await createShop()
    await renderApp(server, { user: owner, location: `/items/${item.id}` })
    await pressButton('Edit')
    await fillField('Price (MXN)', '60')
    await owner.post('/api/orders', { customerId: conversation.customer.id, lines: [{ itemId: item.id, qty: 2 }] })

    await pressButton('Save')
    await screen.findByText('$60.00')

    expect(screen.getByText('3 in stock')).toBeOnTheScreen()
  })

  it('offers an agent no way to add an item', async () => {
    const { business } = await createShop()
    await renderApp(server, { user: await server.runFactory('createAgent', business), location: '/sales' })

    await screen.findByText('Green tea')

    expect(screen.queryByRole('button', { name: 'New item' })).toBeNull()
  })
})
