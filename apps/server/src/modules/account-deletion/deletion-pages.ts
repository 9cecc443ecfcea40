import { SIGN_IN_CODE_LENGTH } from '@recado/contracts/auth'
import type { Locale } from '@recado/contracts/businesses'
import { html } from 'hono/html'

import type { Markup } from '../../http/page-layout.ts'
import { renderMessagePage, renderPage } from '../../http/page-layout.ts'
import { translateText } from '../../infrastructure/i18n.ts'

export type DeletionOutcome = 'requested' | 'notOwner' | 'noBusiness' | 'metaDeleted' | 'metaUnknown'

interface FormState {
  locale: Locale
  email?: string
  errorCode?: string
}

function renderFormPage({ locale, errorCode }: FormState, form: Markup): Markup {
  const title = translateText(locale, 'accountDeletion:title')
  return renderPage({
    locale,
    title,
    body: html`
      <h1>${title}</h1>
      <p>${translateText(locale, 'accountDeletion:immediateEffects')}</p>
      <p>${translateText(locale, 'accountDeletion:laterEffects')}</p>
      ${errorCode && html`<p class="status danger" role="alert">${translateText(locale, `accountDeletion:errors.${errorCode}`)}</p>`}
      ${form}`,
  })
}

export function renderEmailPage(state: FormState): Markup {
  const { locale, email } = state
  return renderFormPage(state, html`
    <form method="post" action="/account/delete/code">
      <label for="email">${translateText(locale, 'accountDeletion:email')}</label>
      <input id="email" name="email" type="email" autocomplete="email" maxlength="254" value="${email}" required>
      <button>${translateText(locale, 'accountDeletion:sendCode')}</button>
    </form>`)
}

export function renderCodePage(state: FormState): Markup {
  const { locale, email = '' } = state
  return renderFormPage(state, html`
    <form method="post" action="/account/delete">
      <input name="email" type="hidden" value="${email}">
      <label for="code">${translateText(locale, 'accountDeletion:code', { email })}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code"
        minlength="${SIGN_IN_CODE_LENGTH}" maxlength="${SIGN_IN_CODE_LENGTH}" required>
      <button class="danger">${translateText(locale, 'accountDeletion:confirm')}</button>
    </form>
    <p class="muted"><a href="/account/delete">${translateText(locale, 'accountDeletion:restart')}</a></p>`)
}

export function renderOutcomePage(locale: Locale, outcome: DeletionOutcome): Markup {
  return renderMessagePage(locale, `accountDeletion:${outcome}`)
}
