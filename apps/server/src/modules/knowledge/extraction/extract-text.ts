import { stripVTControlCharacters } from 'node:util'

import type { Locale } from '@recado/contracts/businesses'

import { hasErrorCode } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import { runProcessTask, TaskLimitError } from '../../../infrastructure/process-tasks.ts'
import { resizeImage } from '../../media/images.ts'
import type { DocumentPart } from './document-part.ts'
import { ExtractionError } from './extraction-error.ts'
import type { DocumentFile, ParseResult } from './parse-document-task.ts'

const PARSE_DOCUMENT_TASK = new URL('parse-document-task.ts', import.meta.url)
const MAX_TEXT_LENGTH = 1_000_000
const MAX_SCAN_EDGE = 2000

async function recognizeText(context: ServerContext, imageBytes: Uint8Array, locale: Locale): Promise<string> {
  const bytes = await resizeImage(imageBytes, MAX_SCAN_EDGE).catch((error: unknown) => {
    throw new ExtractionError(hasErrorCode(error, 'image_too_large') ? 'too_complex' : 'corrupt')
  })
  return context.integrations.describer.describeImage({ bytes, mime: 'image/jpeg', purpose: 'document', locale }).catch((error: unknown) => {
    context.logger.warn({ error }, 'Reading an image of a knowledge file failed')
    throw new ExtractionError('recognition_failed')
  })
}

async function readPart(context: ServerContext, part: DocumentPart, locale: Locale): Promise<string> {
  if ('text' in part) {
    return part.text
  }
  const recognition = recognizeText(context, part.imageBytes, locale)
  return part.isIllustration ? recognition.catch(() => '') : recognition
}

/** Gives the same text whichever editor saved the file. */
function normalizeExtractedText(text: string): string {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .split(/\r\n|[\n\r\f\v\u0085\u2028\u2029]/)
    .map(line => line.replaceAll(/\s/g, ' ').replaceAll(/[\p{Cc}\p{Co}\u00AD\u200B]/gu, '').replaceAll(/ +/g, ' ').trim())
    .join('\n')
    .replaceAll(/\n{3,}/g, '\n\n')
    .trim()
}

/** Returns text that is never blank, or throws an `ExtractionError`. */
export async function extractText(context: ServerContext, file: DocumentFile, locale: Locale): Promise<string> {
  const result = await runProcessTask<DocumentFile, ParseResult>(context, PARSE_DOCUMENT_TASK, file).catch((error: unknown) => {
    throw error instanceof TaskLimitError ? new ExtractionError('too_complex') : error
  })
  if ('errorCode' in result) {
    throw new ExtractionError(result.errorCode)
  }
  const partTexts: string[] = []
  for (const part of result.parts) {
    partTexts.push(await readPart(context, part, locale))
  }
  const text = partTexts.join('\n\n')
  if (text.length > MAX_TEXT_LENGTH) {
    throw new ExtractionError('too_much_text')
  }
  if (!/[\p{L}\p{N}]/u.test(text)) {
    throw new ExtractionError('no_text')
  }
  return normalizeExtractedText(text)
}
