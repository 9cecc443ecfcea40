import { extractImages, extractTextItems, getDocumentProxy, inspectPages } from 'unpdf'

import type { DocumentPart } from './document-part.ts'
import { MAX_IMAGE_COUNT } from './document-part.ts'
import { ExtractionError } from './extraction-error.ts'
import { buildPageText } from './page-text.ts'

// A page with less text than a header and footer is read from its images as well.
const MIN_PAGE_TEXT_LENGTH = 100
const MIN_SCAN_PIXEL_COUNT = 200 * 200
// In square points, about a tenth of an A4 page. A logo is smaller.
const MIN_ILLUSTRATION_AREA = 50_000
// Finding illustrations decodes every image, which would time out on a long brochure.
const MAX_ILLUSTRATED_PAGE_COUNT = 20
const MAX_IMAGE_PIXEL_COUNT = 40e6
const MAX_UNMAPPED_RATIO = 0.1

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>

/** A font without a Unicode map yields control, private-use and replacement characters. */
function isGarbled(text: string): boolean {
  const visibleText = text.replaceAll(/\s/g, '')
  const unmappedCount = visibleText.match(/[\p{Cc}\p{Co}\uFFFD]/gu)?.length ?? 0
  return unmappedCount > visibleText.length * MAX_UNMAPPED_RATIO
}

function isScannedPage(text: string): boolean {
  return text.trim().length < MIN_PAGE_TEXT_LENGTH
}

/** The large images on pages with text, such as a pasted price list. */
async function listIllustrations(pdf: PdfDocument, pageTexts: string[], maxCount: number): Promise<DocumentPart[]> {
  const illustrations: DocumentPart[] = []
  for (const [pageIndex, text] of pageTexts.slice(0, MAX_ILLUSTRATED_PAGE_COUNT).entries()) {
    if (isScannedPage(text) || illustrations.length >= maxCount) {
      continue
    }
    const { pages: [page] } = await inspectPages(pdf, { pages: [pageIndex + 1] })
    // Invisible text is the OCR layer of a scan, which has been read already.
    const images = page?.invisibleTextLength === 0 ? await extractImages(pdf, pageIndex + 1, { format: 'png' }) : []
    const largeImages = images.filter(({ bounds }) => bounds.width * bounds.height >= MIN_ILLUSTRATION_AREA)
    illustrations.push(...largeImages.map(image => ({ imageBytes: image.data, isIllustration: true })))
  }
  return illustrations.slice(0, maxCount)
}

export async function parsePdf(bytes: Uint8Array): Promise<DocumentPart[]> {
  // PDF.js refuses a Buffer.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, maxImageSize: MAX_IMAGE_PIXEL_COUNT }).catch((error: Error) => {
    throw new ExtractionError(error.name === 'PasswordException' ? 'encrypted' : 'corrupt')
  })
  try {
    const { items } = await extractTextItems(pdf)
    const pageTexts = items.map(buildPageText)
    if (isGarbled(pageTexts.join(''))) {
      throw new ExtractionError('garbled_text')
    }
    const parts: DocumentPart[] = []
    let scanCount = 0
    for (const [pageIndex, text] of pageTexts.entries()) {
      const images = isScannedPage(text) ? await extractImages(pdf, pageIndex + 1, { format: 'png' }) : []
      const scans = images.filter(image => image.width * image.height >= MIN_SCAN_PIXEL_COUNT)
      scanCount += scans.length
      if (scanCount > MAX_IMAGE_COUNT) {
        throw new ExtractionError('too_many_scans')
      }
      parts.push({ text }, ...scans.map(scan => ({ imageBytes: scan.data })))
    }
    return [...parts, ...await listIllustrations(pdf, pageTexts, MAX_IMAGE_COUNT - scanCount)]
  }
  finally {
    await pdf.loadingTask.destroy()
  }
}
