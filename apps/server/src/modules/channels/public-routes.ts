import type { Locale } from '@recado/contracts/businesses'
import { CHANNEL_LOGIN_RETURN_URL } from '@recado/contracts/channels'
import { html } from 'hono/html'

import type { Config } from '../../config.ts'
import type { Markup } from '../../http/page-layout.ts'
import { renderPage } from '../../http/page-layout.ts'
import { getRequestLocale } from '../../http/request-locale.ts'
import type { Router } from '../../http/router.ts'
import { createRouter } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { CALLBACK_PAGE_PATH, SIGNUP_PAGE_PATH } from './login-url.ts'

/** Embedded Signup starts only from Meta's JavaScript SDK. Its version 5 offers coexistence with the WhatsApp Business app. */
function renderSignupPage(config: Config, locale: Locale): Markup {
  const title = translateText(locale, 'channels:signup.title')
  const graphVersion = new URL(config.META_GRAPH_URL).pathname.slice(1)
  return renderPage({
    locale,
    title,
    body: html`
      <h1>${title}</h1>
      <p class="muted">${translateText(locale, 'channels:signup.introduction')}</p>
      <button data-app-id="${config.META_APP_ID}" data-config-id="${config.META_WHATSAPP_CONFIG_ID}" data-version="${graphVersion}">
        ${translateText(locale, 'channels:signup.continue')}
      </button>
      <script src="${config.META_SDK_URL}"></script>
      <script type="module">
        const button = document.querySelector('button')
        const { appId, configId, version } = button.dataset
        function finishLogin({ authResponse }) {
          const query = new URLSearchParams(location.search)
          query.set('code', authResponse?.code ?? '')
          location.assign('${CALLBACK_PAGE_PATH}?' + query)
        }
        button.addEventListener('click', () => {
          FB.init({ appId, version })
          FB.login(finishLogin, { config_id: configId, response_type: 'code', override_default_response_type: true, extras: { version: 'v5' } })
        })
      </script>`,
  })
}

/** Some browsers follow a link to an app only after a tap. */
function renderReturnPage(locale: Locale, returnUrl: string): Markup {
  const title = translateText(locale, 'channels:return.title')
  return renderPage({ locale, title, body: html`<h1>${title}</h1><a class="button" href="${returnUrl}">${translateText(locale, 'channels:return.open')}</a>` })
}

/** The code goes to the app on the phone that logged in, so a login link that is sent to someone else grants its sender nothing. */
export function createPublicChannelRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.get(SIGNUP_PAGE_PATH, c => c.html(renderSignupPage(context.config, getRequestLocale(c))))

  router.get(CALLBACK_PAGE_PATH, (c) => {
    const { code = '', state = '' } = c.req.query()
    const returnUrl = `${CHANNEL_LOGIN_RETURN_URL}?${new URLSearchParams({ code, state })}`
    return c.html(renderReturnPage(getRequestLocale(c), returnUrl), 200, { Refresh: `0; url=${returnUrl}` })
  })

  return router
}
