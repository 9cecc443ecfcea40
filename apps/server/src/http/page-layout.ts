import type { Locale } from '@recado/contracts/businesses'
import { html, raw } from 'hono/html'

import { translateText } from '../infrastructure/i18n.ts'

export type Markup = ReturnType<typeof html>

const PAGE_STYLES = `
:root { color-scheme: light dark; --surface: #fff; --background: #f5f5f5; --control: #ebebeb; --text: #262626; --muted: #666;
  --success: #047857; --success-tint: #e7f8f2; --warning: #92400e; --warning-tint: #fef5e7; --danger: #b91c1c; --danger-tint: #fdecec }
@media (prefers-color-scheme: dark) {
  :root { --surface: #171717; --background: #0f0f0f; --control: #262626; --text: #f5f5f5; --muted: #a3a3a3;
    --success: #34d399; --success-tint: #162b24; --warning: #fbbf24; --warning-tint: #302816; --danger: #f87171; --danger-tint: #321e1e }
}
* { box-sizing: border-box }
body { margin: 0; padding: 24px 16px; background: var(--background); color: var(--text); font: 16px/22px Geist, system-ui, sans-serif }
main { max-width: 440px; margin: 8vh auto 16px; padding: 24px; border-radius: 16px; background: var(--surface); overflow-wrap: anywhere }
footer { color: var(--muted); font-size: 13px; font-weight: 600; text-align: center }
h1 { margin: 0 0 12px; font-size: 22px; line-height: 28px }
p { margin: 12px 0 }
a { color: inherit }
label { display: block; margin: 16px 0 4px; font-size: 13px; font-weight: 500 }
input, select, textarea { width: 100%; min-height: 44px; padding: 10px 12px; border: 0; border-radius: 12px;
  background: var(--control); color: inherit; font: inherit }
button, .button { display: block; width: 100%; margin-top: 16px; padding: 13px 16px; border: 0; border-radius: 12px;
  background: var(--text); color: var(--surface); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
.muted { color: var(--muted) }
.status { display: inline-block; margin: 0 0 12px; padding: 4px 8px; border-radius: 6px; font-size: 13px; font-weight: 500 }
.success { background: var(--success-tint); color: var(--success) }
.warning { background: var(--warning-tint); color: var(--warning) }
.danger { background: var(--danger-tint); color: var(--danger) }
`

interface PageContent {
  locale: Locale
  title: string
  body: Markup
}

/** The frame of every public page. The `html` tag escapes interpolated values. */
export function renderPage({ locale, title, body }: PageContent): Markup {
  return html`<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <link rel="icon" href="data:,">
    <title>${title}</title>
    <style>${raw(PAGE_STYLES)}</style>
  </head>
  <body>
    <main>${body}</main>
    <footer>Recado</footer>
  </body>
</html>`
}

/** A page with the translations `title` and `message` under `keyPrefix`, followed by an optional `action`. */
export function renderMessagePage(locale: Locale, keyPrefix: string, action?: Markup): Markup {
  const title = translateText(locale, `${keyPrefix}.title`)
  const message = translateText(locale, `${keyPrefix}.message`)
  return renderPage({ locale, title, body: html`<h1>${title}</h1><p>${message}</p>${action}` })
}
