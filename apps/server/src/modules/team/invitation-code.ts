import { createHmac, randomInt } from 'node:crypto'

// Without the characters that people confuse: 0 and O, 1, I and L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const CODE_LENGTH = 8

export function generateInvitationCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('')
}

/** Keyed, because a plain hash of a short code can be reversed by enumeration. Case and separators are ignored. */
export function hashInvitationCode(secret: string, code: string): string {
  return createHmac('sha256', secret).update(code.toUpperCase().replaceAll(/[\s-]/g, '')).digest('hex')
}
