import { afterAll, describe, expect, it } from 'vitest'

import { TEST_LOGINS } from '../apps/server/dev/fixtures.ts'
import { startBrowserSession } from './browser-session.ts'

const session = await startBrowserSession()
afterAll(session.stop)

async function openConsole(path) {
  const page = await session.browser.newPage()
  await page.goto(session.server.url + path)
  return page
}

async function writeAsCustomer(customer, text) {
  const consolePage = await openConsole(`/dev?${new URLSearchParams(customer)}`)
  await consolePage.getByRole('textbox', { name: 'Message' }).fill(text)
  await consolePage.getByRole('button', { name: 'Send as customer' }).click()
  return consolePage
}

describe('the preview with the dev console', () => {
  it('signs in with the code from the console\'s mail page', async () => {
    const { page } = await session.openApp()
    await page.getByRole('textbox', { name: 'Email' }).fill(TEST_LOGINS.demoAgent)
    await page.getByRole('button', { name: 'Continue with email' }).click()
    await page.getByText('Check your email').waitFor()
    const mailPage = await openConsole('/dev/mail')
    const subject = await mailPage.getByText('is your Recado code').first().textContent()

    await page.getByRole('textbox', { name: 'Code' }).fill(subject.slice(0, 6))
    await page.getByRole('button', { name: 'Sign in' }).click()

    await expect.poll(() => page.getByText('Marta Ríos').isVisible()).toBe(true)
  })

  it('shows the assistant\'s reply to a customer\'s message', async () => {
    const { page } = await session.openApp({ email: TEST_LOGINS.demoOwner })

    await writeAsCustomer({ name: 'Sofía Marín', senderId: '5215555550199' }, 'What are your hours?')
    await page.getByRole('button', { name: /Sofía Marín/ }).click()

    await expect.poll(() => page.getByText('Sol · Assistant').isVisible()).toBe(true)
  })

  it('delivers an agent\'s reply to the customer', async () => {
    const consolePage = await writeAsCustomer({ name: 'Hugo Lara', senderId: '5215555550198' }, 'Hello')
    const { page } = await session.openApp({ email: TEST_LOGINS.demoOwner })
    await page.getByRole('button', { name: /Hugo Lara/ }).click()

    await page.getByRole('textbox', { name: 'Message' }).fill('Hi Hugo, this is Ana')
    await page.getByRole('button', { name: 'Send', exact: true }).click()

    await expect.poll(() => consolePage.getByText('Hi Hugo, this is Ana').isVisible()).toBe(true)
  })
})
