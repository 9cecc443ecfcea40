import { extractImages, extractText, getDocumentProxy } from 'unpdf'

import { ExtractionError } from './extraction-error.ts'
import type { DocumentPart } from './parse-document-task.ts'

// A page with less text than a header and footer is read from its images as well.
const MIN_PAGE_TEXT_LENGTH = 100
const MIN_SCAN_PIXEL_COUNT = 200 * 200
const MAX_SCAN_COUNT = 20
const MAX_IMAGE_PIXEL_COUNT = 40e6
const MAX_UNMAPPED_RATIO = 0.1

/** A font without a Unicode map yields control, private-use and replacement characters. */
function isGarbled(text: string): boolean {
  const visibleText = text.replaceAll(/\s/g, '')
  const unmappedCount = visibleText.match(/[\p{Cc}\p{Co}\uFFFD]/gu)?.length ?? 0
  return unmappedCount > visibleText.length * MAX_UNMAPPED_RATIO
}

export async function parsePdf(bytes: Uint8Array): Promise<DocumentPart[]> {
  const pdf = await getDocumentProxy(bytes, { verbosity: 0, maxImageSize: MAX_IMAGE_PIXEL_COUNT }).catch((error: Error) => {
    throw new ExtractionError(error.name === 'PasswordException' ? 'encrypted' : 'corrupt')
  })
  try {
    const { text: pageTexts } = await extractText(pdf)
    if (isGarbled(pageTexts.join(''))) {
      throw new ExtractionError('garbled_text')
    }
    const parts: DocumentPart[] = []
    let scanCount = 0
    for (const [pageIndex, text] of pageTexts.entries()) {
      const images = text.trim().length < MIN_PAGE_TEXT_LENGTH ? await extractImages(pdf, pageIndex + 1, { format: 'png' }) : []
      const scans = images.filter(image => image.width * image.height >= MIN_SCAN_PIXEL_COUNT)
      scanCount += scans.length
      if (scanCount > MAX_SCAN_COUNT) {
        throw new ExtractionError('too_many_scans')
      }
      parts.push({ text }, ...scans.map(scan => ({ imageBytes: scan.data })))
    }
    return parts
  }
  finally {
    await pdf.loadingTask.destroy()
  }
}
