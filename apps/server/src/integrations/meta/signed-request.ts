import { createHmac } from 'node:crypto'

import { z } from 'zod'

import { isSameSecret } from '../../infrastructure/tokens.ts'

const payloadSchema = z.object({ algorithm: z.literal('HMAC-SHA256'), user_id: z.string().min(1) })

/** Returns the app-scoped user id in a `signed_request`, or undefined when `appSecret` did not sign it. */
export function readSignedUserId(signedRequest: string, appSecret: string): string | undefined {
  const [signature = '', encodedPayload = ''] = signedRequest.split('.')
  const expectedSignature = createHmac('sha256', appSecret).update(encodedPayload).digest('hex')
  if (!isSameSecret(Buffer.from(signature, 'base64url').toString('hex'), expectedSignature)) {
    return undefined
  }
  return payloadSchema.safeParse(JSON.parse(Buffer.from(encodedPayload, 'base64url').toString())).data?.user_id
}
