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

/** Signs and posts a webhook as Meta does. A string payload is sent unchanged. */
export async function postWebhook(
  server: { url: string },
  payload: object | string,
  { path = '/webhooks/meta', appSecret = OPERATOR_META_APP.appSecret }: DeliveryOptions = {},
): Promise<Response> {
  const body = typeof payload === 'string' ? payload : serializePayload(payload)
  const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`
  return fetch(server.url + path, { method: 'POST', body, headers: { 'Content-Type': 'application/json', 'X-Hub-Signature-256': signature } })
}
