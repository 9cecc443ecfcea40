import { TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'

async function openCustomer({ page, t }) {
  await page.getByPlaceholder(t('common:searchNameOrPhone')).filter({ visible: true }).fill('Paula')
  await page.getByText('Paula Neri').filter({ visible: true }).click()
  await page.getByText(t('crm:erase.action')).waitFor()
}

export const SCENES = [
  { name: 'business-overview', location: '/crm' },
  {
    name: 'business-overview-month',
    location: '/crm',
    async prepareScene({ page, t, pressButton }) {
      await pressButton(t('crm:periodLength', { periodDays: 7 }))
      await pressButton(t('crm:periodLength', { periodDays: 30 }))
      await page.getByText(t('crm:metrics.conversationCount'), { exact: true }).click()
    },
  },
  { name: 'business-overview-empty', location: '/crm', email: TEST_LOGINS.emptyOwner },
  { name: 'business-customers', location: '/crm?section=customers' },
  { name: 'business-customer-page', location: '/crm?section=customers', prepareScene: openCustomer },
  {
    name: 'business-customer-sales',
    location: '/crm?section=customers',
    async prepareScene({ page, t }) {
      await openCustomer({ page, t })
      await page.getByText('Plant protein').first().waitFor()
      await page.getByText(t('crm:erase.action')).scrollIntoViewIfNeeded()
    },
  },
  { name: 'business-dashboard', location: '/settings/dashboard' },
  { name: 'business-transactions', location: '/settings/transactions' },
  { name: 'business-plan-pro', location: '/plan' },
  { name: 'business-plan-free', location: '/plan', email: TEST_LOGINS.emptyOwner },
  { name: 'business-deletion', location: '/settings/delete-account' },
  { name: 'business-deletion-web', location: '/settings', prepareScene: ({ page, server }) => page.goto(`${server.url}/account/delete`) },
]
