import { randomUUID } from 'node:crypto'

import type { RequestTemplate } from './isolation/route-table.ts'

export const PLACEHOLDER_PATTERN = /":(\w+)"/g

/** Replaces the placeholders of `template` with `ids`. A path parameter that the template omits becomes a random UUID. */
export function resolveRequest(route: string, template: RequestTemplate, ids: Record<string, string>): { method: string, path: string, body?: object } {
  const [method = '', pathTemplate = ''] = route.split(' ')
  const { path, query, body } = JSON.parse(JSON.stringify(template).replaceAll(PLACEHOLDER_PATTERN, (_placeholder, idName) => JSON.stringify(ids[idName])))
  const requestPath = pathTemplate.replaceAll(/\{(\w+)\}/g, (_parameter, name) => path?.[name] ?? randomUUID())
  return { method, path: `${requestPath}?${new URLSearchParams(query)}`, body }
}
