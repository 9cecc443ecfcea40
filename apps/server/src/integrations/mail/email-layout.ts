import { html } from 'hono/html'

import type { Email } from './mailer.ts'

export function renderEmailText({ heading, code, paragraphs }: Email): string {
  return [heading, code, ...paragraphs, 'Recado'].filter(Boolean).join('\n\n')
}

/** Styles are inline because many mail clients drop style sheets. */
export async function renderEmailHtml({ locale, heading, code, paragraphs }: Email): Promise<string> {
  const codeBlock = code && html`<p style="margin:16px 0;padding:16px;border-radius:12px;background:#f5f5f5;
    font:600 28px/34px 'Geist Mono',ui-monospace,monospace;letter-spacing:4px;text-align:center">${code}</p>`
  const markup = await html`<!doctype html>
<html lang="${locale}">
  <body style="margin:0;padding:24px 16px;background:#f5f5f5;color:#262626;font:15px/22px Geist,system-ui,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:24px;border-radius:16px;background:#ffffff">
      <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${heading}</h1>
      ${codeBlock}
      ${paragraphs.map(paragraph => html`<p style="margin:12px 0 0">${paragraph}</p>`)}
    </div>
    <p style="color:#666666;font-size:13px;font-weight:600;text-align:center">Recado</p>
  </body>
</html>`
  return markup.toString()
}
