import { KNOWLEDGE_MIME_TYPES } from '@recado/contracts/knowledge'
import { Document, Footer, FootnoteReferenceRun, Header, ImageRun, Packer, Paragraph, Textbox, TextRun } from 'docx'
import { strToU8, zipSync } from 'fflate'
import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'
import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { buildImageBytes } from '../../../../test/factories/media.ts'
import { buildPdf } from '../../../../test/sample-documents.ts'
import { setUpServer } from '../../../../test/server-fixture.ts'
import { extractText } from './extract-text.ts'

const server = await setUpServer()
const photoBytes = await buildImageBytes({ width: 400, height: 300 })
const PARAGRAPH = 'We are a family barbershop in the centre of town, open since 1987. Our current prices are in the picture below.'

async function extractFile(extension, bytes) {
  return extractText(server.context, { bytes, mime: KNOWLEDGE_MIME_TYPES[extension] }, 'en')
}

async function extractDocx(section, options = {}) {
  return extractFile('docx', await Packer.toBuffer(new Document({ ...options, sections: [section] })))
}

async function extractPositionedTexts(texts) {
  const pdf = await PDFDocument.create()
  const page = pdf.addPage()
  for (const [text, x, y] of texts) {
    page.drawText(text, { x, y, size: 11 })
  }
  return extractFile('pdf', await pdf.save())
}

async function buildIllustratedPdf() {
  const pdf = await PDFDocument.load(await buildPdf([PARAGRAPH]))
  pdf.getPage(0).drawImage(await pdf.embedJpg(new Uint8Array(photoBytes)), { width: 400, height: 300 })
  return pdf.save()
}

function buildImageParagraph() {
  return new Paragraph({ children: [new ImageRun({ type: 'jpg', data: photoBytes, transformation: { width: 400, height: 300 } })] })
}

describe('the layout of a PDF', () => {
  it('separates the cells of a table row', async () => {
    expect(await extractPositionedTexts([['Corte', 40, 700], ['30', 200, 700], ['150', 300, 700]])).toBe('Corte | 30 | 150')
  })

  it('keeps a price beside its item when columns are drawn one after another', async () => {
    expect(await extractPositionedTexts([['Corte', 40, 700], ['Tinte', 40, 680], ['$150', 300, 700], ['$450', 300, 680]])).toBe('Corte | $150\nTinte | $450')
  })

  it('keeps columns of prose apart', async () => {
    expect(await extractPositionedTexts([
      ['We open', 40, 700],
      ['daily.', 40, 680],
      ['Parking', 300, 700],
      ['is free.', 300, 680],
    ])).toBe('We open\ndaily.\nParking\nis free.')
  })

  it('reads text pages and scanned pages in order', async () => {
    server.describer.queueText('Barba $50')

    expect(await extractFile('pdf', await buildPdf(['Corte $80', photoBytes, 'Tinte $450']))).toBe('Corte $80\n\nBarba $50\n\nTinte $450')
  })

  it('reads a large image on a page with text', async () => {
    server.describer.queueText('Corte | $80')

    expect(await extractFile('pdf', await buildIllustratedPdf())).toBe(`${PARAGRAPH}\n\nCorte | $80`)
  })

  it('keeps the text when the describer fails on an illustration', async () => {
    server.describer.failNextRequest()

    expect(await extractFile('pdf', await buildIllustratedPdf())).toBe(PARAGRAPH)
  })
})

describe('the layout of a DOCX', () => {
  it('reads a header with a logo, and the footer', async () => {
    const headers = { default: new Header({ children: [buildImageParagraph(), new Paragraph('Calle Colima 142')] }) }
    const footers = { default: new Footer({ children: [new Paragraph('Sol & Mar')] }) }

    expect(await extractDocx({ headers, footers, children: [new Paragraph('Corte $80')] })).toBe('Corte $80\n\nCalle Colima 142\n\nSol & Mar')
  })

  it('reads a text box', async () => {
    expect(await extractDocx({ children: [new Textbox({ style: { width: '200pt' }, children: [new Paragraph('Promo $99')] })] })).toBe('Promo $99')
  })

  it('puts a footnote beside its reference', async () => {
    const children = [new Paragraph({ children: [new TextRun('Corte $80'), new FootnoteReferenceRun(1)] })]

    expect(await extractDocx({ children }, { footnotes: { 1: { children: [new Paragraph('Solo lunes')] } } })).toBe('Corte $80 (Solo lunes)')
  })

  it('reads a pasted image', async () => {
    server.describer.queueText('Corte | $80')

    expect(await extractDocx({ children: [new Paragraph('Precios'), buildImageParagraph()] })).toBe('Precios\n\nCorte | $80')
  })
})

describe('photos', () => {
  it('applies the EXIF orientation before recognition', async () => {
    await extractFile('jpg', await sharp(photoBytes).withMetadata({ orientation: 6 }).toBuffer())

    expect(await sharp(server.describer.requests[0].bytes).metadata()).toMatchObject({ width: 300, height: 400 })
  })
})

describe('parser limits', () => {
  it('fails a file whose parsing exceeds the timeout', async () => {
    const timeoutController = new AbortController()
    const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => {
      queueMicrotask(() => timeoutController.abort(new DOMException('The operation timed out', 'TimeoutError')))
      return timeoutController.signal
    })
    onTestFinished(() => timeoutSpy.mockRestore())

    await expect(extractFile('pdf', await buildPdf(['Corte $80']))).rejects.toMatchObject({ code: 'too_complex' })
  })

  it('fails a file whose parsing exhausts the heap', { timeout: 90_000 }, async () => {
    const xml = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${'<w:p/>'.repeat(3_000_000)}</w:body></w:document>`

    await expect(extractFile('docx', zipSync({ 'word/document.xml': strToU8(xml) }))).rejects.toMatchObject({ code: 'too_complex' })
  })
})
