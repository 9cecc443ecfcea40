import type { Media } from '@recado/contracts/media'
import { mediaSchema } from '@recado/contracts/media'
import type { Message } from '@recado/contracts/messages'
import { messageSchema } from '@recado/contracts/messages'
import type { MediaHeaderType } from '@recado/contracts/template-content'
import type { Template, TemplateInput, TemplateMessageInput } from '@recado/contracts/templates'
import { templateSchema } from '@recado/contracts/templates'
import { z } from 'zod'

import { applyMessage } from '@/features/chat/message-cache'
import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'
import { pickDocument, pickPhoto } from '@/lib/file-pickers'
import type { UploadFile } from '@/lib/use-upload-file'

const HEADER_MIME_TYPES = { video: ['video/mp4'], document: ['application/pdf'] }

function invalidateTemplateLists(): void {
  void invalidateCache({ queryKey: ['templates', 'list'] })
}

export async function createTemplate(body: TemplateInput): Promise<Template> {
  const template = await requestApi('/api/templates', { method: 'POST', body, schema: templateSchema })
  invalidateTemplateLists()
  return template
}

export async function deleteTemplate(templateId: string): Promise<void> {
  await requestApi(`/api/templates/${templateId}`, { method: 'DELETE', schema: z.unknown() })
  invalidateTemplateLists()
}

export async function synchronizeTemplates(): Promise<void> {
  await requestApi('/api/templates/sync', { method: 'POST', schema: z.unknown() })
  invalidateTemplateLists()
}

export async function sendTemplateMessage(body: TemplateMessageInput): Promise<Message> {
  const message = await requestApi('/api/template-messages', { method: 'POST', body, schema: messageSchema })
  applyMessage(message)
  return message
}

/** Returns null when the member cancels. */
export async function pickHeaderFile(uploadFile: UploadFile, headerType: MediaHeaderType): Promise<Media | null> {
  const file = headerType === 'image' ? await pickPhoto() : await pickDocument(HEADER_MIME_TYPES[headerType])
  return file && uploadFile('/api/media', { file, schema: mediaSchema })
}
