import { getAttachmentRefusal } from '@recado/contracts/channel-limits'
import type { FilledTemplate, HeaderType, TemplateContent, TemplateValues } from '@recado/contracts/template-content'
import {
  collapseWhitespace,
  isMediaHeader,
  listTemplateVariables,
  MAX_TEMPLATE_BODY_LENGTH,
  MAX_TEMPLATE_LINE_LENGTH,
  renderTemplate,
} from '@recado/contracts/template-content'
import type { MediaRow, TemplateRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getMedia } from '../media/media.ts'

const HEADER_FILE_TYPES = {
  image: { mimePrefix: 'image/', formats: 'JPG, PNG' },
  video: { mimePrefix: 'video/mp4', formats: 'MP4' },
  document: { mimePrefix: 'application/pdf', formats: 'PDF' },
}

/** Why Meta would refuse `values`, or null when it would not. */
export function getValuesRefusal(content: TemplateContent, values: TemplateValues): ApiError | null {
  const missingVariable = listTemplateVariables(content).find(({ key }) => !values[key]?.trim())
  if (missingVariable) {
    return new ApiError('template_value_missing', `Variable ${missingVariable.key} has no value`)
  }
  const { headerText, body } = renderTemplate(content, values)
  if (headerText.length > MAX_TEMPLATE_LINE_LENGTH || body.length > MAX_TEMPLATE_BODY_LENGTH) {
    const limits = `${MAX_TEMPLATE_LINE_LENGTH} and ${MAX_TEMPLATE_BODY_LENGTH}`
    return new ApiError('template_values_too_long', `The header has ${headerText.length} characters and the body ${body.length}; the limits are ${limits}`)
  }
  return null
}

export function fillTemplate({ id, name, language, content }: TemplateRow, values: TemplateValues): FilledTemplate {
  const refusal = getValuesRefusal(content, values)
  if (refusal) {
    throw refusal
  }
  const entries = listTemplateVariables(content).map(({ key }) => [key, collapseWhitespace(values[key] ?? '').toWellFormed()])
  return { templateId: id, name, language, content, values: Object.fromEntries(entries) }
}

/** The file for an image, video or document header, and undefined for any other header. */
export async function getHeaderMedia(
  context: ServerContext,
  businessId: string,
  headerType: HeaderType,
  mediaKey?: string | null,
): Promise<MediaRow | undefined> {
  if (!isMediaHeader(headerType)) {
    return undefined
  }
  if (!mediaKey) {
    throw new ApiError('template_media_required', `headerType ${headerType} requires a mediaKey`)
  }
  const media = await getMedia(context, businessId, mediaKey)
  const { mimePrefix, formats } = HEADER_FILE_TYPES[headerType]
  if (media.kind !== headerType || !media.mime.startsWith(mimePrefix)) {
    throw new ApiError('unsupported_file_type', `headerType ${headerType} does not accept mime ${media.mime}`, { formats })
  }
  const refusal = getAttachmentRefusal('whatsapp', media)
  if (refusal) {
    throw new ApiError(refusal.code, refusal.message, refusal.details)
  }
  return media
}
