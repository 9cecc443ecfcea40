import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { importKnowledgeFile } from '../../../test/factories/knowledge.ts'
import { buildImageBytes } from '../../../test/factories/media.ts'
import { buildDocx, buildEncryptedPdf, buildPdf } from '../../../test/sample-documents.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { listAllPassages } from './retrieval.ts'

const server = await setUpServer()
const photoBytes = await buildImageBytes({ width: 300, height: 300 })
const compoundFileBytes = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)])

async function importFile(fileName, content) {
  const { owner, business } = await createBusiness(server)
  const { status, error } = await importKnowledgeFile(server, owner, fileName, content)
  const passages = await listAllPassages(server.context, business.id)
  return { status, error, text: passages.map(passage => passage.text).join('\n') }
}

describe('knowledge extraction', () => {
  it.each([
    ['a PDF', 'prices.pdf', () => buildPdf(['Depilación $80', 'Barba $50']), 'Depilación $80\n\nBarba $50'],
    ['a PDF with the wrong extension', 'prices.txt', () => buildPdf(['Corte $80']), 'Corte $80'],
    ['the rows of a DOCX table', 'prices.docx', () => buildDocx('Precios', [['Corte', '$80'], ['Barba', '$50']]), 'Precios\nCorte | $80\nBarba | $50'],
    ['text with a byte order mark and CRLF', 'PRICES.TXT', () => '\uFEFFNiño $80\r\nBarba $50\r\n', 'Niño $80\nBarba $50'],
    ['text with terminal colour codes', 'prices.txt', () => '\u001B[32mCorte $80\u001B[0m', 'Corte $80'],
    ['text with decomposed accents', 'menú.txt', () => 'Nin\u0303o $80', 'Niño $80'],
  ])('reads %s', async (_title, fileName, buildContent, expectedText) => {
    expect(await importFile(fileName, await buildContent())).toEqual({ status: 'ready', error: null, text: expectedText })
  })

  it.each([
    ['a JPG', 'prices.jpeg', () => photoBytes],
    ['a PNG', 'prices.png', () => buildImageBytes({ format: 'png' })],
    ['a PDF that contains only a photo', 'prices.pdf', () => buildPdf([photoBytes])],
  ])('recognizes the text of %s', async (_title, fileName, buildContent) => {
    server.describer.queueText('Corte | $80')

    expect(await importFile(fileName, await buildContent())).toMatchObject({ status: 'ready', text: 'Corte | $80' })
  })

  it.each([
    ['an encrypted PDF', 'a.pdf', buildEncryptedPdf, 'password'],
    ['an encrypted DOCX', 'a.docx', () => compoundFileBytes, 'password'],
    ['a corrupt PDF', 'a.pdf', () => '%PDF-1.7 truncated', 'damaged'],
    ['a corrupt DOCX', 'a.docx', () => 'not a ZIP container', 'damaged'],
    ['a corrupt image', 'a.png', () => 'not an image', 'damaged'],
    ['an empty file', 'a.txt', () => '', 'empty'],
    ['a blank PDF', 'a.pdf', () => buildPdf([' ']), 'no readable text'],
    ['Latin-1 text', 'a.txt', () => Buffer.from('Niño $80', 'latin1'), 'UTF-8'],
    ['UTF-16 text', 'a.txt', () => Buffer.from('Corte $80', 'utf16le'), 'UTF-8'],
    ['more than a million characters', 'a.txt', () => 'word '.repeat(200_001), 'a million characters'],
    ['21 scanned pages', 'a.pdf', () => buildPdf(Array.from({ length: 21 }).fill(photoBytes)), 'more than 20 scanned pages'],
  ])('names the cause for %s', async (_title, fileName, buildContent, expectedCause) => {
    expect(await importFile(fileName, await buildContent())).toEqual({ status: 'failed', error: expect.stringContaining(expectedCause), text: '' })
  })

  it('fails a scan in which no text is recognized', async () => {
    server.describer.queueText('')

    expect(await importFile('scan.pdf', await buildPdf([photoBytes]))).toMatchObject({ status: 'failed', error: 'This file is empty or has no readable text.' })
  })

  it('fails a scan when the describer fails', async () => {
    server.describer.failNextRequest()

    expect(await importFile('scan.pdf', await buildPdf([photoBytes]))).toMatchObject({ status: 'failed', error: expect.stringContaining('didn’t respond') })
  })
})
