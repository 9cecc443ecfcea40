import { createHmac } from 'node:crypto'

import { isSameSecret } from '../../infrastructure/tokens.ts'

/** `rawBody` must be the bytes as received: parsing and serializing the JSON changes its escapes. */
export function hasValidSignature(rawBody: Buffer, signatureHeader: string | null, appSecret: string): boolean {
  const expectedSignature = `sha256=${createHmac('sha256', appSecret).update(rawBody).digest('hex')}`
  return isSameSecret(signatureHeader ?? '', expectedSignature)
}
