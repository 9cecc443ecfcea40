import { basename } from 'node:path'

import { MEGABYTE } from '@recado/contracts/media'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { fileTypeFromBuffer } from 'file-type'
import mammoth from 'mammoth'

import { assertUnpackedSize } from '../../../infrastructure/unpacked-size.ts'
import type { DocumentPart } from './document-part.ts'
import { MAX_IMAGE_COUNT } from './document-part.ts'
import { ExtractionError } from './extraction-error.ts'

const MAX_UNPACKED_BYTES = 100 * MEGABYTE
const HEADER_OR_FOOTER_PATH_PATTERN = /^word\/(?:_rels\/)?(?:header|footer)\d*\.xml(?:\.rels)?$/

/** A node of mammoth's document tree. */
interface DocumentElement {
  type: string
  value?: string
  href?: string
  children?: DocumentElement[]
  /** Only an image has it. */
  readAsBuffer?: () => Promise<Buffer>
}

interface DocumentRoot extends DocumentElement {
  notes: { resolve: (reference: DocumentElement) => { body: DocumentElement[] } | null }
}

/** Keeps each table row on one line, so that a price stays beside its item. */
function renderElement(element: DocumentElement, document: DocumentRoot): string {
  const childTexts = element.children?.map(child => renderElement(child, document)) ?? []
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
    case 'noteReference':
      return ` (${renderElement({ type: 'note', children: document.notes.resolve(element)?.body }, document).trim()})`
    case 'hyperlink':
      return element.href && element.href !== text ? `${text} (${element.href})` : text
    default:
      return text
  }
}

function listImageReaders({ readAsBuffer, children = [] }: DocumentElement): (() => Promise<Buffer>)[] {
  return readAsBuffer ? [readAsBuffer] : children.flatMap(listImageReaders)
}

async function readDocument(bytes: Uint8Array): Promise<DocumentRoot> {
  const { promise, resolve } = Promise.withResolvers<DocumentRoot>()
  // extractRawText loses table rows, and only this option exposes the document tree.
  await mammoth.convertToHtml({ buffer: Buffer.from(bytes) }, {
    transformDocument(document: DocumentRoot) {
      resolve(document)
      return { ...document, children: [] }
    },
  })
  return promise
}

/** mammoth reads only a document's body, so each header and footer is repackaged as one, with the relationships of its images and links. */
async function listHeadersAndFooters(bytes: Uint8Array): Promise<DocumentPart[]> {
  const texts = new Set<string>()
  const entries = unzipSync(bytes, { filter: file => HEADER_OR_FOOTER_PATH_PATTERN.test(file.name) })
  for (const [path, xmlBytes] of Object.entries(entries)) {
    const [, attributes, content] = strFromU8(xmlBytes).match(/<w:(?:hdr|ftr)\b([^>]*)>(.*)<\/w:(?:hdr|ftr)>/s) ?? []
    if (content) {
      const relationships = entries[`word/_rels/${basename(path)}.rels`]
      const document = await readDocument(zipSync({
        'word/document.xml': strToU8(`<w:document${attributes}><w:body>${content}</w:body></w:document>`),
        ...relationships && { 'word/_rels/document.xml.rels': relationships },
      }))
      texts.add(renderElement(document, document))
    }
  }
  return Array.from(texts, text => ({ text }))
}

export async function parseDocx(bytes: Uint8Array): Promise<DocumentPart[]> {
  const signature = await fileTypeFromBuffer(bytes)
  // Word wraps a password-protected document in a compound file instead of a ZIP container.
  if (signature?.ext === 'cfb') {
    throw new ExtractionError('encrypted')
  }
  assertUnpackedSize(bytes, MAX_UNPACKED_BYTES)
  const document = await readDocument(bytes)
  const text = renderElement(document, document)
  const hasText = text.trim() !== ''
  const imageReaders = listImageReaders(document)
  if (!hasText && imageReaders.length > MAX_IMAGE_COUNT) {
    throw new ExtractionError('too_many_scans')
  }
  const images = await Promise.all(imageReaders.slice(0, MAX_IMAGE_COUNT).map(readImage => readImage()))
  return [{ text }, ...images.map(imageBytes => ({ imageBytes, isIllustration: hasText })), ...await listHeadersAndFooters(bytes)]
}
