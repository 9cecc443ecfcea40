import { isUtf8 } from 'node:buffer'

import type { ExtractionErrorCode } from '@recado/contracts/knowledge'
import { KNOWLEDGE_MIME_TYPES } from '@recado/contracts/knowledge'

import { UnpackedSizeError } from '../../../infrastructure/unpacked-size.ts'
import type { DocumentPart } from './document-part.ts'
import { ExtractionError } from './extraction-error.ts'
import { parseDocx } from './parse-docx.ts'
import { parsePdf } from './parse-pdf.ts'

export interface DocumentFile {
  bytes: Uint8Array
  mime: string
}

export type ParseResult = { parts: DocumentPart[] } | { errorCode: ExtractionErrorCode }

function parsePlainText(bytes: Uint8Array): string {
  // ASCII text in UTF-16 is valid UTF-8 with NUL bytes between its letters.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ExtractionError('wrong_encoding')
  }
  return new TextDecoder().decode(bytes)
}

async function parseParts({ bytes, mime }: DocumentFile): Promise<DocumentPart[]> {
  switch (mime) {
    case KNOWLEDGE_MIME_TYPES.pdf:
      return parsePdf(bytes)
    case KNOWLEDGE_MIME_TYPES.docx:
      return parseDocx(bytes)
    case KNOWLEDGE_MIME_TYPES.txt:
      return [{ text: parsePlainText(bytes) }]
    default:
      return [{ imageBytes: bytes }]
  }
}

/** Runs in a child process. */
export default async function parseDocument(file: DocumentFile): Promise<ParseResult> {
  try {
    return { parts: await parseParts(file) }
  }
  catch (error) {
    if (error instanceof ExtractionError) {
      return { errorCode: error.code }
    }
    return { errorCode: error instanceof UnpackedSizeError ? 'too_complex' : 'corrupt' }
  }
}
