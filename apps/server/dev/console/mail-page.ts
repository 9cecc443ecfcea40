import { html } from 'hono/html'

import type { Markup } from '../../src/http/page-layout.ts'
import type { ReceivedEmail } from '../../test/fakes/smtp-server.ts'
import { renderConsolePage } from './console-layout.ts'

function renderEmail(email: ReceivedEmail): Markup {
  return html`
    <details>
      <summary>${email.subject} <span class="muted">${email.to}</span></summary>
      <iframe sandbox title="${email.subject}" srcdoc="${email.html}"></iframe>
    </details>`
}

export function renderMailPage(emails: ReceivedEmail[]): Markup {
  return renderConsolePage('Mail', html`
    <p class="muted">Every email sent since the server started, newest first. Reload to see new ones.</p>
    ${emails.toReversed().map(renderEmail)}`)
}
