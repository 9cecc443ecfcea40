import { amountSchema } from '@recado/contracts/money'
import { z } from 'zod'

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/$/, ''))

/** `.env.example` documents every variable. */
const configSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z.string().min(16).optional(),

  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),

  AUTH_SECRET: z.string().min(32),
  ENCRYPTION_KEY: z.hex().length(64),

  STORAGE_DIRECTORY: z.string().default('.data/files'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),

  META_APP_ID: z.string(),
  META_APP_SECRET: z.string(),
  META_VERIFY_TOKEN: z.string(),
  META_GRAPH_URL: httpUrlSchema.default('https://graph.facebook.com/v27.0'),
  META_LOGIN_URL: httpUrlSchema.default('https://www.facebook.com/v27.0/dialog/oauth'),
  META_SDK_URL: httpUrlSchema.default('https://connect.facebook.net/en_US/sdk.js'),
  META_WHATSAPP_CONFIG_ID: z.string().optional(),
  META_INSTAGRAM_CONFIG_ID: z.string().optional(),

  MERCADOPAGO_API_URL: httpUrlSchema.default('https://api.mercadopago.com'),
  PAYPAL_API_URL: httpUrlSchema.default('https://api-m.paypal.com'),
  PAYPAL_SANDBOX_API_URL: httpUrlSchema.default('https://api-m.sandbox.paypal.com'),

  PRO_PRICE: amountSchema.optional(),
  PRO_CURRENCY: z.string().regex(/^[A-Z]{3}$/).default('USD'),
  OPERATOR_EMAIL: z.email().optional(),
  OPERATOR_MERCADOPAGO_ACCESS_TOKEN: z.string().optional(),
  OPERATOR_MERCADOPAGO_WEBHOOK_SECRET: z.string().optional(),
  OPERATOR_PAYPAL_CLIENT_ID: z.string().optional(),
  OPERATOR_PAYPAL_CLIENT_SECRET: z.string().optional(),
  OPERATOR_PAYPAL_ENVIRONMENT: z.enum(['live', 'sandbox']).default('live'),

  AI_BASE_URL: httpUrlSchema,
  AI_API_KEY: z.string().optional(),
  AI_CHAT_MODEL: z.string(),
  AI_VISION_MODEL: z.string().optional(),
  AI_TRANSCRIPTION_MODEL: z.string(),
})
export type Config = z.infer<typeof configSchema>

export type Environment = Record<string, string | undefined>

/** A problem that the operator must fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** An empty variable counts as unset. */
export function parseConfig(environment: Environment = process.env): Config {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const result = configSchema.safeParse(definedVariables, {
    error: issue => issue.input === undefined ? 'is required' : undefined,
  })
  if (!result.success) {
    const issueMessages = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`)
    throw new StartupError(`Invalid configuration. Set these variables as .env.example describes:\n${issueMessages.join('\n')}`)
  }
  return result.data
}
