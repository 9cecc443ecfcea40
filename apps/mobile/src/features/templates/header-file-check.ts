import type { HeaderType } from '@recado/contracts/template-content'
import { isMediaHeader } from '@recado/contracts/template-content'
import { z } from 'zod'

/** A check for a form schema with a `mediaKey` field. */
export function requireHeaderFile(headerType: HeaderType): z.core.$ZodCheck<{ mediaKey?: string | null }> {
  return z.refine(({ mediaKey }) => !isMediaHeader(headerType) || Boolean(mediaKey), { path: ['mediaKey'], params: { messageKey: 'headerFileRequired' } })
}
