import { createHmac } from 'node:crypto'

import { OPERATOR_META_APP } from './graph-state.ts'

interface DeliveryOptions {
  path?: string
  appSecret?: string
}

/** Meta escapes every non-ASCII character before it signs a body. */
function serializePayload(payload: object): string {
  return JSON.stringify(payload).replaceAll(/[\u0080-\uFFFF]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`)
}

/** Signs a webhook as Meta does. A string payload is left unchanged. */
export function signWebhook(payload: object | string, appSecret = OPERATOR_META_APP.appSecret): { body: string, headers: Record<string, string> } {
  const body = typeof payload === 'string' ? payload : serializePayload(payload)
  const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`
  return { body, headers: { 'Content-Type': 'application/json', 'X-Hub-Signature-256': signature } }
}

export async function postWebhook(
  server: { url: string },
  payload: object | string,
  { path = '/webhooks/meta', appSecret }: DeliveryOptions = {},
): Promise<Response> {
  return fetch(server.url + path, { method: 'POST', ...signWebhook(payload, appSecret) })
}
