import { Hono } from 'hono'
import { html } from 'hono/html'

import type { FakeServices } from '../../test/fakes/fake-services.ts'
import { DEMO_ACCOUNTS, UNUSED_ACCOUNTS } from '../fixtures.ts'
import { renderConsolePage } from './console-layout.ts'

/** Stands in for Meta's login dialog and JavaScript SDK. Each also posts its result to the browser preview that opened it. */
export function createMetaLoginRoutes({ meta }: FakeServices): Hono {
  const routes = new Hono()

  routes.get('/sdk.js', (c) => {
    const [demoCode, unusedCode] = [DEMO_ACCOUNTS.whatsapp, UNUSED_ACCOUNTS.whatsapp].map(account => meta.createLoginCode([account]))
    const script = `window.FB = {
      init() {},
      login(callback) {
        const code = confirm('Grant the unused number? Cancel grants the number of the demo business.') ? '${unusedCode}' : '${demoCode}'
        opener?.postMessage(location.href + '&code=' + code, '*')
        callback({ authResponse: { code } })
      },
    }`
    return c.body(script, 200, { 'Content-Type': 'text/javascript' })
  })

  routes.get('/dialog', (c) => {
    const { redirect_uri: redirectUri, config_id: configId, state = '' } = c.req.query()
    const channelKind = configId ? 'instagram' : 'messenger'
    const grantLinks = [UNUSED_ACCOUNTS[channelKind], DEMO_ACCOUNTS[channelKind]].map((account) => {
      const resultUrl = `${redirectUri}?${new URLSearchParams({ state, code: meta.createLoginCode([account]) })}`
      return html`<a class="button" href="${resultUrl}" onclick="opener?.postMessage(this.href, '*')">Grant ${account.displayName}</a>`
    })
    return c.html(renderConsolePage('Stand-in for Meta’s login', html`${grantLinks}`))
  })

  return routes
}
