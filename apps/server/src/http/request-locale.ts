import type { Locale } from '@recado/contracts/businesses'
import { resolveLocale } from '@recado/contracts/businesses'
import type { Context } from 'hono'

export function getRequestLocale(c: Context): Locale {
  return resolveLocale(c.req.header('Accept-Language'))
}
