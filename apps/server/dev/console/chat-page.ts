import { html } from 'hono/html'

import type { Markup } from '../../src/http/page-layout.ts'
import { renderConsolePage } from './console-layout.ts'

export interface ConsoleCustomer {
  name: string
  senderId: string
}

export interface TranscriptEntry {
  senderId: string
  author: 'customer' | 'business'
  text: string | null
}

export function renderTranscript(entries: TranscriptEntry[]): Markup {
  if (entries.length === 0) {
    return html`<p class="muted">Write to the demo business. Its replies appear here as the customer receives them.</p>`
  }
  return html`${entries.toReversed().map(entry => html`<p class="bubble ${entry.author}">${entry.text}</p>`)}`
}

export function renderChatPage({ name, senderId }: ConsoleCustomer): Markup {
  return renderConsolePage('Customer chat', html`
    <div class="transcript" id="transcript"></div>
    <form method="post" action="/dev/messages">
      <div class="fields">
        <label>Customer name <input name="name" value="${name}" required></label>
        <label>WhatsApp number <input name="senderId" value="${senderId}" pattern="[0-9]+" required></label>
      </div>
      <label>Message <input name="text" autocomplete="off" autofocus required></label>
      <button>Send as customer</button>
    </form>
    <script type="module">
      let currentMarkup = ''
      async function refreshTranscript() {
        const response = await fetch('/dev/transcript' + location.search)
        const markup = await response.text()
        if (markup !== currentMarkup) {
          currentMarkup = markup
          document.getElementById('transcript').innerHTML = markup
        }
      }
      await refreshTranscript()
      setInterval(refreshTranscript, 1000)
    </script>`)
}
