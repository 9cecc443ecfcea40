import { fileTypeFromBuffer } from 'file-type'
import mammoth from 'mammoth'

import { assertUnpackedSize } from '../../../infrastructure/unpacked-size.ts'
import { ExtractionError } from './extraction-error.ts'

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024

/** A node of mammoth's document tree. */
interface DocumentElement {
  type: string
  value?: string
  href?: string
  children?: DocumentElement[]
}

/** Keeps each table row on one line, so that a price stays beside its item. */
function renderElement(element: DocumentElement): string {
  const childTexts = element.children?.map(renderElement) ?? []
  const text = element.value ?? childTexts.join('')
  switch (element.type) {
    case 'tab':
      return '\t'
    case 'break':
    case 'paragraph':
    case 'table':
      return `${text}\n`
    case 'tableRow':
      return `${childTexts.map(cell => cell.trim().replaceAll('\n', ' ')).join(' | ')}\n`
    case 'hyperlink':
      return element.href && element.href !== text ? `${text} (${element.href})` : text
    default:
      return text
  }
}

export async function parseDocx(bytes: Uint8Array): Promise<string> {
  const signature = await fileTypeFromBuffer(bytes)
  // Word wraps a password-protected document in a compound file instead of a ZIP container.
  if (signature?.ext === 'cfb') {
    throw new ExtractionError('encrypted')
  }
  assertUnpackedSize(bytes, MAX_UNPACKED_BYTES)
  let text = ''
  // extractRawText loses table rows, and only this option exposes the document tree.
  await mammoth.convertToHtml({ buffer: Buffer.from(bytes) }, {
    transformDocument(document: DocumentElement) {
      text = renderElement(document)
      return { ...document, children: [] }
    },
  })
  return text
}
