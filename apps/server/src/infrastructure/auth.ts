import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@recado/contracts/auth'
import { authAccounts, authSessions, authUsers, authVerifications } from '@recado/db/schema'
import { drizzleAdapter } from 'better-auth/adapters/drizzle'
import { betterAuth } from 'better-auth/minimal'
import { bearer } from 'better-auth/plugins/bearer'
import { emailOTP } from 'better-auth/plugins/email-otp'
import type { Logger } from 'pino'

import type { Config } from '../config.ts'
import type { Database } from './database.ts'

const SESSION_TTL_SECONDS = 60 * 24 * 60 * 60

/** better-auth's HTTP handler is not mounted: the auth module calls its server API. */
export function createAuth(config: Config, database: Database, logger: Logger) {
  return betterAuth({
    baseURL: config.PUBLIC_URL,
    secret: config.AUTH_SECRET,
    telemetry: { enabled: false },
    logger: { log: (level, message) => logger[level](message) },
    database: drizzleAdapter(database, {
      provider: 'pg',
      schema: { user: authUsers, session: authSessions, account: authAccounts, verification: authVerifications },
    }),
    session: { expiresIn: SESSION_TTL_SECONDS },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: SIGN_IN_CODE_LENGTH,
        expiresIn: SIGN_IN_CODE_TTL_MINUTES * 60,
        storeOTP: 'hashed',
        // Never called: the auth module mails the code itself, so that an SMTP failure reaches the user.
        sendVerificationOTP: async () => {},
      }),
    ],
  })
}

export type Auth = ReturnType<typeof createAuth>
