import { TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'

function pressText(text) {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().click()
}

async function openPayPage({ page, api }, status) {
  const { body } = await api.get(`/api/payment-links?status=${status}`)
  await page.goto(`${body.items[0].shareUrl}/status`)
}

async function addOrderItem({ page, t, pressButton }, itemName) {
  await pressButton(t('orders:addItem'))
  await page.getByText(itemName, { exact: true }).click()
  await page.getByPlaceholder(t('catalog:search')).waitFor({ state: 'detached' })
}

export const SCENES = [
  { name: 'sales-catalog', location: '/sales' },
  { name: 'sales-catalog-empty', location: '/sales', email: TEST_LOGINS.emptyOwner },
  { name: 'sales-item', location: '/sales', prepareScene: pressText('Online consultation') },
  {
    name: 'sales-item-editor',
    location: '/sales',
    async prepareScene({ page, t, pressButton }) {
      await page.getByText('First visit').click()
      await pressButton(t('catalog:edit'))
    },
  },
  { name: 'sales-orders', location: '/sales?section=orders' },
  { name: 'sales-order', location: '/sales?section=orders', prepareScene: pressText('Paula Neri') },
  { name: 'sales-order-new', location: '/sales?section=orders', prepareScene: pressText('Camila Duarte') },
  {
    name: 'sales-order-editor',
    location: '/order-editor',
    async prepareScene(scene) {
      await addOrderItem(scene, 'Chía seeds')
      await addOrderItem(scene, 'Matcha green tea')
    },
  },
  { name: 'sales-order-picker', location: '/order-editor', prepareScene: ({ t, pressButton }) => pressButton(t('orders:addItem')) },
  { name: 'sales-payments', location: '/sales?section=payments' },
  { name: 'sales-link', location: '/sales?section=payments', prepareScene: pressText('Teo Vidal') },
  { name: 'sales-link-flagged', location: '/sales?section=payments', prepareScene: pressText('Camila Duarte') },
  { name: 'sales-link-editor', location: '/payment-link-editor', prepareScene: ({ t, pressButton }) => pressButton(t('payments:createLink')) },
  { name: 'sales-link-no-provider', location: '/payment-link-editor', email: TEST_LOGINS.emptyOwner },
  { name: 'sales-chat', location: '/', prepareScene: pressText('Paula Neri') },
  { name: 'sales-providers', location: '/payment-providers' },
  { name: 'sales-credentials-paypal', location: '/payment-credentials?provider=paypal' },
  { name: 'sales-credentials-mercadopago', location: '/payment-credentials?provider=mercadopago' },
  { name: 'sales-pay-page-paid', location: '/sales', prepareScene: scene => openPayPage(scene, 'paid') },
  { name: 'sales-pay-page-unpaid', location: '/sales', prepareScene: scene => openPayPage(scene, 'created') },
]
