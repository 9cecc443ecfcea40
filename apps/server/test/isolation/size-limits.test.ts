import { once } from 'node:events'
import http from 'node:http'
import { json } from 'node:stream/consumers'

import { unzipSync, zipSync } from 'fflate'
import { afterAll, describe, expect, it } from 'vitest'
import writeXlsxFile from 'write-excel-file/node'

import { createApiClient, requireSuccess } from '../api-client.ts'
import { createConversation } from '../factories/conversations.ts'
import { buildImageBytes, buildUploadForm } from '../factories/media.ts'
import { buildDocx } from '../sample-documents.ts'
import { setUpServer } from '../server-fixture.ts'
import { startServerProcess } from '../server-process.ts'

const server = await setUpServer()
const cappedProcess = await startServerProcess(server, { NODE_OPTIONS: '--max-old-space-size=192', DATABASE_POOL_SIZE: '4' })
afterAll(() => cappedProcess.stop())
const { owner: { token }, conversation } = await createConversation(server)
const owner = createApiClient(cappedProcess, token)

function replaceEntry(containerBytes, entryName, entryBytes) {
  return zipSync({ ...unzipSync(containerBytes), [entryName]: entryBytes }, { level: 1 })
}

/** Replaces one entry of a ZIP container with 110 MB of spaces, which compress to about 110 kB. */
function inflateEntry(containerBytes, entryName) {
  return replaceEntry(containerBytes, entryName, Buffer.alloc(110 * 1024 * 1024, ' '))
}

/** Sends the headers and `bodyStart`, and never ends the body. */
async function sendIncompleteRequest(path, headers, bodyStart = '') {
  const request = http.request(cappedProcess.url + path, { method: 'POST', headers })
  request.flushHeaders()
  request.write(bodyStart)
  const [response] = await once(request, 'response')
  const body = await json(response)
  request.destroy()
  return { status: response.statusCode, body }
}

describe('a process with a 192 MB heap', () => {
  it.each([
    ['application/json', 4_000_000, '/api/customers'],
    ['multipart/form-data', 30_000_000, '/api/media'],
  ])('refuses %s of %i bytes before the body arrives', async (contentType, contentLength, path) => {
    const response = await sendIncompleteRequest(path, { 'Authorization': `Bearer ${token}`, 'Content-Type': contentType, 'Content-Length': contentLength })

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } })
  })

  it.each([
    ['application/json', '/api/customers'],
    ['multipart/form-data', '/api/media'],
  ])('refuses chunked %s without a token before the body arrives', async (contentType, path) => {
    const response = await sendIncompleteRequest(path, { 'Content-Type': contentType, 'Transfer-Encoding': 'chunked' })

    expect(response).toMatchObject({ status: 401 })
  })

  it('does not give a sign-in request the size limit of an upload', async () => {
    const response = await sendIncompleteRequest('/api/auth/codes', { 'Content-Type': 'multipart/form-data', 'Content-Length': 4_000_000 })

    expect(response).toMatchObject({ status: 413 })
  })

  it('accepts a chunked upload of 4 MiB', async () => {
    const encodedForm = new Response(buildUploadForm(Buffer.alloc(4 * 1024 * 1024, 'a'), 'large.txt'))
    const headers = { 'Authorization': `Bearer ${token}`, 'Content-Type': encodedForm.headers.get('Content-Type') }

    const response = await fetch(`${cappedProcess.url}/api/media`, { method: 'POST', headers, body: encodedForm.body, duplex: 'half' })

    expect(response.status).toBe(201)
  })

  it.each([[3, '/webhooks/meta'], [26, '/api/media']])('refuses a chunked body over %i MiB at %s', async (maxMebibytes, path) => {
    const headers = { 'Authorization': `Bearer ${token}`, 'Content-Type': 'multipart/form-data', 'Transfer-Encoding': 'chunked' }

    const response = await sendIncompleteRequest(path, headers, Buffer.alloc(maxMebibytes * 1024 * 1024 + 1))

    expect(response).toMatchObject({ status: 413 })
  })

  it('refuses a message of 4,097 characters', async () => {
    expect(await owner.post(`/api/conversations/${conversation.id}/messages`, { text: 'a'.repeat(4097) })).toMatchObject({ status: 400 })
  })

  it('refuses a page of 101 rows', async () => {
    expect(await owner.get('/api/conversations?limit=101')).toMatchObject({ status: 400 })
  })

  it.each(['/api/media', '/api/item-images'])('refuses an image of 81 megapixels at %s', async (path) => {
    const imageBytes = await buildImageBytes({ width: 9000, height: 9000, format: 'png' })

    expect(await owner.post(path, buildUploadForm(imageBytes, 'large.png'))).toMatchObject({ body: { code: 'image_too_large' } })
  })

  it('refuses an XLSX that unpacks to 110 MB', async () => {
    const workbookBytes = inflateEntry(await writeXlsxFile([['phone']]).toBuffer(), 'xl/worksheets/sheet1.xml')

    expect(await owner.post('/api/customers/imports', buildUploadForm(workbookBytes, 'contacts.xlsx')))
      .toMatchObject({ body: { code: 'import_unpacked_too_large' } })
  })

  it('refuses an XLSX whose parsing exhausts the heap', async () => {
    // The parser fills in every empty cell before this one, which is the last of a sheet.
    const sheetBytes = Buffer.from('<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>')
    const workbookBytes = replaceEntry(await writeXlsxFile([['phone']]).toBuffer(), 'xl/worksheets/sheet1.xml', sheetBytes)

    expect(await owner.post('/api/customers/imports', buildUploadForm(workbookBytes, 'contacts.xlsx')))
      .toMatchObject({ body: { code: 'import_unpacked_too_large' } })
  })

  it('fails a DOCX that unpacks to 110 MB', async () => {
    const documentBytes = inflateEntry(await buildDocx('Prices', [['Tea', '50']]), 'word/document.xml')

    const { id } = await requireSuccess(owner.post('/api/knowledge-files', buildUploadForm(documentBytes, 'prices.docx')))

    await expect.poll(() => requireSuccess(owner.get(`/api/knowledge-files/${id}`))).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('complex'),
    })
  })
})
