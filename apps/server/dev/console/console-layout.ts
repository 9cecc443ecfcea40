import { html } from 'hono/html'

import type { Markup } from '../../src/http/page-layout.ts'
import { renderPage } from '../../src/http/page-layout.ts'

const NAVIGATION_LINKS = [
  { path: '/dev', label: 'Customer chat' },
  { path: '/dev/payments', label: 'Payments' },
  { path: '/dev/mail', label: 'Mail' },
  { path: '/dev/credentials', label: 'Credentials' },
]

export function renderConsolePage(title: string, content: Markup): Markup {
  return renderPage({
    locale: 'en',
    title: `${title} · Recado dev console`,
    body: html`
      <style>
        main { max-width: 640px; margin-top: 0 }
        nav { display: flex; flex-wrap: wrap; gap: 16px; margin-bottom: 24px; font-size: 13px }
        h2 { margin: 24px 0 8px; font-size: 16px }
        td { padding: 2px 16px 2px 0 }
        iframe { width: 100%; height: 380px; border: 0; border-radius: 12px }
        .fields { display: flex; gap: 8px }
        .fields > * { flex: 1 }
        .transcript { display: flex; flex-direction: column-reverse; height: 40vh; overflow-y: auto }
        .bubble { width: fit-content; max-width: 80%; margin: 4px 0; padding: 8px 12px; border-radius: 12px;
          background: var(--background); white-space: pre-wrap }
        .bubble.customer { margin-left: auto; background: var(--success-tint) }
      </style>
      <nav>${NAVIGATION_LINKS.map(({ path, label }) => html`<a href="${path}">${label}</a>`)}</nav>
      <h1>${title}</h1>
      ${content}`,
  })
}
