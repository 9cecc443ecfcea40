import { randomInt } from 'node:crypto'

export const SCENES = [
  { name: 'sign-in', email: null },
  {
    name: 'sign-in-code',
    email: null,
    async prepareScene({ page, t, pressButton }) {
      await page.getByLabel(t('auth:email'), { exact: true }).fill(`ana${randomInt(100)}@example.test`)
      await pressButton(t('auth:continueWithEmail'))
      await page.getByText(t('auth:codeTitle')).waitFor()
    },
  },
  {
    name: 'sign-in-email',
    email: null,
    async prepareScene({ page, api, server }) {
      await api.post('/api/auth/codes', { email: 'ana@example.test' })
      await page.goto(`${server.url}/dev/mail`)
      await page.setContent(await page.locator('iframe').first().getAttribute('srcdoc'))
    },
  },
  { name: 'setup', email: 'new@example.test' },
  { name: 'setup-country', email: 'new@example.test', prepareScene: ({ t, pressButton }) => pressButton(t('business:country')) },
]
