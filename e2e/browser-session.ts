import { existsSync } from 'node:fs'
import path from 'node:path'

import { chromium } from 'playwright-core'

import { createApiClient, requireSuccess } from '../apps/server/test/api-client.ts'
import { startDevServer, startPreview } from './processes.ts'

// The first page load waits for Metro to build the bundle.
const BUNDLE_TIMEOUT_MS = 600_000

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory => ['chromium', 'chromium-browser'].map(name => path.join(directory, name)))
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(candidate => existsSync(candidate))
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  }
  return executablePath
}

/** Chromium, the browser preview and a seeded dev server. */
export async function startBrowserSession() {
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--font-render-hinting=none'] })
  const [server, preview] = await Promise.all([startDevServer(), startPreview()])

  // Concurrent sign-ins of one email would replace each other's code, so the pages share a session.
  const sessionByEmail = new Map()
  function getSession(email) {
    if (!sessionByEmail.has(email)) {
      sessionByEmail.set(email, requireSuccess(createApiClient(server).post('/dev/tokens', { email })))
    }
    return sessionByEmail.get(email)
  }

  /** Opens the app in a phone-sized page, signed in as `email` when one is given. */
  async function openApp({ email, location = '/', width = 390, colorScheme = 'light', locale = 'en-US' } = {}) {
    const { token } = email ? await getSession(email) : {}
    const localStorage = [{ name: 'api-url', value: server.url }, ...token ? [{ name: 'session-token', value: token }] : []]
    const page = await browser.newPage({
      viewport: { width, height: 844 },
      colorScheme,
      locale,
      timezoneId: 'America/Mexico_City',
      storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
    })
    page.on('dialog', dialog => dialog.accept())
    page.on('pageerror', error => console.error(error))
    await page.goto(preview.url + location, { timeout: BUNDLE_TIMEOUT_MS })
    return { page, api: createApiClient(server, token) }
  }

  return { server, browser, openApp, stop: () => browser.close().then(() => Promise.all([server.stop(), preview.stop()])) }
}
