import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import type { Email } from '../../integrations/mail/mailer.ts'

/** A code is never stored in plain text, so its email is sent during the request and not by a job. */
export async function sendCodeEmail(context: ServerContext, email: Email): Promise<void> {
  try {
    await context.integrations.mailer.sendEmail(email)
  }
  catch (error) {
    context.logger.warn({ error }, 'Sending a code by email failed')
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the email')
  }
}
