import type { Session, SessionRequest } from '@recado/contracts/auth'
import { SIGN_IN_CODE_TTL_MINUTES } from '@recado/contracts/auth'
import type { Locale } from '@recado/contracts/businesses'
import { APIError as AuthError } from 'better-auth/api'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { isConstraintViolation } from '../../infrastructure/database.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import type { RateLimit } from '../../infrastructure/rate-limits.ts'
import { consumeRateLimit } from '../../infrastructure/rate-limits.ts'
import { sendCodeEmail } from './code-email.ts'

// A code allows three guesses, so this limit also bounds guessing.
const CODES_PER_EMAIL: RateLimit = { name: 'sign-in-codes-per-email', maxCount: 5, windowSeconds: 15 * 60 }
const CODES_PER_ADDRESS: RateLimit = { name: 'sign-in-codes-per-address', maxCount: 60, windowSeconds: 15 * 60 }

interface SignInCodeParameters {
  email: string
  locale: Locale
  clientAddress: string
}

/** Returns null when a concurrent request has just created the code for this email. */
async function createSignInCode(context: ServerContext, email: string): Promise<string | null> {
  try {
    return await context.auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } })
  }
  catch (error) {
    // better-auth reports the conflict in either form.
    if (error instanceof AuthError || isConstraintViolation(error, 'auth_verifications_pkey')) {
      return null
    }
    throw error
  }
}

export async function sendSignInCode(context: ServerContext, { email, locale, clientAddress }: SignInCodeParameters): Promise<void> {
  await consumeRateLimit(context, CODES_PER_ADDRESS, clientAddress)
  await consumeRateLimit(context, CODES_PER_EMAIL, email)
  const code = await createSignInCode(context, email)
  if (!code) {
    return
  }
  await sendCodeEmail(context, {
    to: email,
    locale,
    subject: translateText(locale, 'auth:codeSubject', { code }),
    heading: translateText(locale, 'auth:codeHeading'),
    code,
    paragraphs: [
      translateText(locale, 'auth:codeExpiry', { minutes: SIGN_IN_CODE_TTL_MINUTES }),
      translateText(locale, 'auth:codeWarning'),
    ],
  })
}

/** Exchanges an emailed code for a bearer token. A first sign-in creates the user. */
export async function createSession(context: ServerContext, { email, code }: SessionRequest): Promise<Session> {
  try {
    const { headers } = await context.auth.api.signInEmailOTP({ body: { email, otp: code }, returnHeaders: true })
    const token = headers.get('set-auth-token')
    if (!token) {
      throw new Error('The sign-in response has no set-auth-token header')
    }
    return { token }
  }
  catch (error) {
    if (!(error instanceof AuthError) || error.statusCode >= 500) {
      throw error
    }
    if (error.body?.code === 'OTP_EXPIRED' || error.body?.code === 'TOO_MANY_ATTEMPTS') {
      throw new ApiError('expired_code', 'code has expired or has no attempts left')
    }
    throw new ApiError('invalid_code', 'code does not match the latest code for this email')
  }
}
