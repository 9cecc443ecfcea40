import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

/** Returns a function that adds a key to a request body. An equal body gets the same key, so a retry creates nothing twice. */
export function useIdempotencyKey(): <Body extends object>(body: Body) => Body & { idempotencyKey: string } {
  const [keyByBody] = useState(() => new Map<string, string>())
  return (body) => {
    const serializedBody = JSON.stringify(body)
    const idempotencyKey = keyByBody.get(serializedBody) ?? randomUUID()
    keyByBody.set(serializedBody, idempotencyKey)
    return { ...body, idempotencyKey }
  }
}
