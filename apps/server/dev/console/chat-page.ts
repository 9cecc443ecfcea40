import type { ChannelKind } from '@recado/contracts/channels'
import { html } from 'hono/html'

import type { Markup } from '../../src/http/page-layout.ts'
import type { SentButton } from '../../test/fakes/meta/graph-state.ts'
import { SUGGESTED_PHRASES } from '../responder/stand-in-responder.ts'
import { renderConsolePage } from './console-layout.ts'

const CHANNEL_NAMES: Record<ChannelKind, string> = { whatsapp: 'WhatsApp', instagram: 'Instagram', messenger: 'Messenger' }

export interface ConsoleChannel {
  accountId: string
  kind: ChannelKind
  businessName: string
}

export interface ConsoleCustomer {
  /** The `externalAccountId` of the channel that the customer writes to. */
  accountId: string
  name: string
  senderId: string
}

export interface TranscriptEntry extends Omit<ConsoleCustomer, 'name'> {
  author: 'customer' | 'business'
  text: string | null
  file?: { url: string, mime: string }
  messageId?: string
  isTemplate?: boolean
  buttons?: SentButton[]
}

function renderFile({ url, mime }: NonNullable<TranscriptEntry['file']>): Markup {
  if (mime.startsWith('image/')) {
    return html`<img src="${url}" alt="Image" style="display: block; max-width: 200px">`
  }
  return mime.startsWith('audio/')
    ? html`<audio src="${url}" controls style="display: block"></audio>`
    : html`<a href="${url}" style="display: block">File (${mime})</a>`
}

function renderLinkedText(text: string): Markup {
  return html`${text.split(/(https?:\/\/\S+)/).map(part => /^https?:\/\//.test(part) ? html`<a href="${part}" target="_blank">${part}</a>` : part)}`
}

function renderEntry({ author, file, text, messageId, isTemplate, buttons = [] }: TranscriptEntry): Markup {
  const label = isTemplate && html`<small class="muted" style="display: block">Template</small>`
  const buttonElements = buttons.map(({ title, payload }, index) =>
    html`<button type="button" data-path="/dev/messages/${encodeURIComponent(messageId ?? '')}/buttons/${index}" ${!payload && 'disabled'}>${title}</button>`)
  return html`<p class="bubble secondary ${author}">${label}${file && renderFile(file)}${text && renderLinkedText(text)}${buttonElements}</p>`
}

export function renderTranscript(entries: TranscriptEntry[]): Markup {
  if (entries.length === 0) {
    return html`<p class="muted">Write to a business. Its replies appear here as the customer receives them.</p>`
  }
  return html`${entries.toReversed().map(renderEntry)}`
}

function renderStandInNotice(): Markup {
  return html`
    <p class="muted"><strong>The assistant is a stand-in, not a model.</strong>
      It calls the real tools on a few keywords, and hears every voice note as the sample one. Try:</p>
    <div class="secondary phrases">${SUGGESTED_PHRASES.map(phrase => html`<button name="phrase" value="${phrase}">${phrase}</button>`)}</div>`
}

export function renderChatPage({ accountId, name, senderId }: ConsoleCustomer, channels: ConsoleChannel[], { hasStandIn }: { hasStandIn: boolean }): Markup {
  const channelOptions = channels.map(channel =>
    html`<option value="${channel.accountId}"
      ${channel.accountId === accountId && 'selected'}>${channel.businessName} · ${CHANNEL_NAMES[channel.kind]}</option>`)
  return renderConsolePage('Customer chat', html`
    <style>
      .phrases { display: flex; flex-wrap: wrap; column-gap: 8px }
      .phrases button { width: auto }
      .secondary button { margin-top: 8px; padding: 8px; background: var(--control); color: inherit; font-size: 13px }
    </style>
    <div class="transcript" id="transcript"></div>
    <form method="post" action="/dev/messages" enctype="multipart/form-data">
      <label>Business and channel <select name="accountId" required>${channelOptions}</select></label>
      <div class="fields">
        <label>Customer name <input name="name" value="${name}" required></label>
        <label>Phone or user ID <input name="senderId" value="${senderId}" pattern="[0-9]+" required></label>
      </div>
      <div class="fields">
        <label>Message <input name="text" autocomplete="off" autofocus></label>
        <label>Image, audio or document <input name="file" type="file"></label>
      </div>
      <button>Send as customer</button>
      <div class="fields secondary">
        <button name="sample" value="audio">Send a sample voice note</button>
        <button name="sample" value="image">Send a sample photo</button>
        <button formaction="/dev/echoes">Reply from Meta’s own app</button>
      </div>
      ${hasStandIn && renderStandInNotice()}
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
      document.getElementById('transcript').addEventListener('click', ({ target }) => {
        if (target.dataset.path) {
          fetch(target.dataset.path, { method: 'POST' }).then(refreshTranscript)
        }
      })
      await refreshTranscript()
      setInterval(refreshTranscript, 1000)
    </script>`)
}
