import { createTransport } from 'nodemailer'

import { renderEmailHtml, renderEmailText } from './email-layout.ts'
import type { Mailer } from './mailer.ts'

const SMTP_TIMEOUT_MS = 10_000

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async sendEmail(email) {
      await transport.sendMail({
        from: fromAddress,
        to: email.to,
        subject: email.subject,
        text: renderEmailText(email),
        html: await renderEmailHtml(email),
      })
    },
  }
}
