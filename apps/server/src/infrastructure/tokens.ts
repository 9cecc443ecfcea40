import { hash, randomBytes, timingSafeEqual } from 'node:crypto'

/** An unguessable, URL-safe string of 144 bits. */
export function generateToken(): string {
  return randomBytes(18).toString('base64url')
}

/** Constant-time comparison. Hashing gives both values the equal length that `timingSafeEqual` requires. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'))
}
